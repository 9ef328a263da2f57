import { findPackageDuplicates } from './findPackageDuplicates';

it('reports a nested copy of a Tamagui package', () => {
  const installPaths = ['node_modules/@tamagui/portal', 'node_modules/@tamagui/toast/node_modules/@tamagui/portal'];

  expect(findPackageDuplicates(installPaths)).toEqual({ '@tamagui/portal': installPaths });
});

it('reports a copy of React in a workspace', () => {
  const installPaths = ['node_modules/react', 'dev/node_modules/react'];

  expect(findPackageDuplicates(installPaths)).toEqual({ react: installPaths });
});

it('ignores copies of a stateless package', () => {
  const installPaths = ['node_modules/react', 'node_modules/react-is', 'node_modules/jest/node_modules/react-is'];

  expect(findPackageDuplicates(installPaths)).toEqual({});
});
