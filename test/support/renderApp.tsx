import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

import type { Services } from '../../src/services/Services';
import { ServicesContext } from '../../src/services/ServicesContext';
import { createFakeServices, TEST_API_URL } from './createFakeServices';
import { type AccountSeed, seedAccount } from './seedAccount';

configure({ asyncUtilTimeout: 20_000 });

// Loading the routes here keeps their transformation out of the first test's timeout.
const routeContext = getMockContext('./src/app');
routeContext.keys().forEach((routePath) => routeContext(routePath));

/** Starts the real routes on a phone with empty storage. Timers are real, because the server is. */
export async function renderApp(overrides: Partial<Services> = {}) {
  await AsyncStorage.clear();
  const services = createFakeServices(overrides);
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} location="/" />
    </ServicesContext>,
  );
  return services;
}

/** Waits for the control, then presses it. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

/** Waits for the text field, then replaces its text. */
export async function enterText(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Signs in from Welcome with an address at example.com. */
export async function signIn(email: string) {
  await press('Sign in with email');
  await enterText('Email', email);
  await press('Send code');
  await enterText('Code', '000000');
}

/** Starts the app as an athlete who has finished onboarding, and waits for the tabs. */
export async function openApp(email: string, overrides: Partial<Services> = {}) {
  const services = await renderApp(overrides);
  await signIn(email);
  await screen.findByRole('tab', { name: 'Home' });
  return services;
}

/** Creates an account with `seed` on the server and starts the app as that athlete. */
export async function openAppWith(seed: AccountSeed = {}, overrides: Partial<Services> = {}) {
  const account = await seedAccount(TEST_API_URL, seed);
  return { ...account, services: await openApp(account.email, overrides) };
}

/** Finds a race by name in Search and opens its first edition. */
export async function openRace(name: string) {
  await press('Search', 'tab');
  await enterText('Race or city', name);
  await press(new RegExp(`^${name},`));
  await screen.findByRole('heading', { name });
}
