import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '4000';

/** The dev server runs on the computer that serves the bundle, so a phone on the same network reaches it. */
export function getApiBaseUrl(): string {
  // The browser tests set `dev.apiUrl`, because Metro's cache keeps the port of an earlier export.
  if (Platform.OS === 'web') return localStorage.getItem('dev.apiUrl') ?? `http://${location.hostname}:${API_PORT}`;

  const hostUri = Constants.expoConfig?.hostUri;
  if (hostUri === undefined) throw new Error('Missing expoConfig.hostUri: load the bundle from `npm run dev`');
  return `http://${new URL(`http://${hostUri}`).hostname}:${API_PORT}`;
}
