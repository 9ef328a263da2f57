import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { enterText, openAppWith, press, renderApp } from '../support/renderApp';
import { createEmail } from '../support/seedAccount';

async function openProfile(overrides = {}) {
  const { services } = await openAppWith({}, overrides);
  await press('Profile', 'tab');
  return services;
}

async function openSettings(overrides = {}) {
  const services = await openProfile(overrides);
  await press('Settings');
  return services;
}

async function openCodeScreen() {
  await renderApp();
  await press('Sign in with email');
  await enterText('Email', createEmail());
  await press('Send code');
}

describe('signing in', () => {
  it('lets the phone autofill the code', async () => {
    await openCodeScreen();

    expect(await screen.findByLabelText('Code')).toHaveProp('autoComplete', 'one-time-code');
  });

  it('explains a wrong code', async () => {
    await openCodeScreen();
    await enterText('Code', '111111');

    expect(await screen.findByRole('alert', { name: /That code isn’t right/ })).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('asks for a city when the location is unavailable, and saves the one that is picked', async () => {
    await openSettings({ locationService: { getCurrentLocation: async () => ({ status: 'unavailable' }) } });
    await press('Home, Manchester');
    await press(/^Use my location/);
    await screen.findByText(/We couldn’t find your location/);
    await enterText('City', 'zurich');
    await press(/^Zürich,/);

    expect(await screen.findByRole('button', { name: 'Home, Zürich' })).toBeOnTheScreen();
  });

  it('credits the city data', async () => {
    await openSettings();
    await press('Credits and privacy');

    expect(await screen.findByRole('button', { name: /^GeoNames/ })).toBeOnTheScreen();
  });

  it('signs out to Welcome and forgets the token', async () => {
    const { tokenStore } = await openSettings();
    await press('Sign out');
    await screen.findByRole('heading', { name: 'Sign out?' });
    await press('Sign out');

    await screen.findByRole('button', { name: 'Sign in with email' });
    await waitFor(async () => expect(await tokenStore.getToken()).toBeNull());
  });
});

describe('export', () => {
  it('offers a CSV file to the share sheet', async () => {
    const { fileSharer } = await openProfile();
    await press(/^Export a spreadsheet/);
    await press('Numbers');

    const expectedFile = { mimeType: 'text/csv', contents: expect.stringContaining('thresholdPace') };
    await waitFor(() => expect(fileSharer.shareFile).toHaveBeenCalledWith(expect.objectContaining(expectedFile)));
  });

  it('says so when the file cannot be written', async () => {
    await openProfile({ fileSharer: { shareFile: () => Promise.reject(new Error('No space left on device')) } });
    await press(/^Export everything/);

    expect(await screen.findByText(/We couldn’t create the file/)).toBeOnTheScreen();
  });
});

it('deletes the account after the subscription warning, and empties the phone’s storage', async () => {
  await openProfile();
  await press(/^Delete account/);
  await screen.findByText(/Cancel it in the App Store or Google Play/);
  await press('Delete');

  await screen.findByText('Your account has been deleted');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});
