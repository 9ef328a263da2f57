import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_API_PORT = '4000';

/** The dev server runs on the computer that serves the bundle, so a phone on the same network reaches it. */
export function getApiBaseUrl(): string {
  return `http://${getBundlerHostname()}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}

function getBundlerHostname(): string {
  if (Platform.OS === 'web') return window.location.hostname;

  const hostUri = Constants.expoConfig?.hostUri;
  if (hostUri === undefined) throw new Error('Missing expoConfig.hostUri: load the bundle from `npm run dev`');
  return new URL(`http://${hostUri}`).hostname;
}
