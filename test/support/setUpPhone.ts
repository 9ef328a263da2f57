import 'react-native-gesture-handler/jestSetup';

import { globalAgent } from 'node:http';
import { format } from 'node:util';

// A logged error fails its test. The exception is the `act` warning, since the real server responds outside `act`.
const loggedErrors: string[] = [];
console.error = (...parts) => loggedErrors.push(format(...parts));
afterEach(() => expect(loggedErrors.splice(0).filter((error) => !error.includes('not wrapped in act'))).toEqual([]));

// Loading the routes blocks the event loop for so long that the server closes the previous file's idle connections.
beforeAll(() => globalAgent.destroy());

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// Jest has no layout pass, so FlashList is told that its rows are 100 points high in a 400 × 900 list.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// The router's testing library installs this mock, which lacks `useReducedMotion`.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
