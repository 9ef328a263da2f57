import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Startworthy',
  slug: 'startworthy',
  scheme: 'startworthy',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
  experiments: { reactCompiler: true },
};

export default config;
