import path from 'node:path';
import { type ConfigContext, type ExpoConfig, getConfig } from 'expo/config';

/** The development build is made from the root project. It finds this project's bundle by slug and scheme. */
export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp: appConfig } = getConfig(path.dirname(projectRoot), { skipPlugins: true });

  return {
    name: appConfig.name,
    slug: appConfig.slug,
    scheme: appConfig.scheme,
    version: appConfig.version,
    userInterfaceStyle: appConfig.userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
    web: { bundler: 'metro', output: 'single' },
    experiments: { reactCompiler: appConfig.experiments?.reactCompiler },
    extra: { hasGoogleMapsKey: appConfig.extra?.hasGoogleMapsKey },
  };
}
