/** These packages hold a React context, module state or native code, so a second copy fails on a phone. */
const SINGLETON_PACKAGE_PATTERN = /^(react|react-dom|react-native(-.+)?|expo(-.+)?|tamagui|@tamagui\/.+)$/;

/** Returns the install paths of each singleton package that occurs more than once in `installPaths`. */
export function findPackageDuplicates(installPaths: string[]): Record<string, string[]> {
  const pathsByName = new Map<string, string[]>();
  for (const installPath of installPaths) {
    const packageName = installPath.replace(/^.*node_modules\//, '');
    if (!SINGLETON_PACKAGE_PATTERN.test(packageName)) continue;
    pathsByName.set(packageName, [...(pathsByName.get(packageName) ?? []), installPath]);
  }
  return Object.fromEntries([...pathsByName].filter(([, paths]) => paths.length > 1));
}
