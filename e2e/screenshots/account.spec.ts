import { createEmail } from '../../test/support/seedAccount';
import { openSettings } from '../support/account';
import { openApp, openAppWith, openTab, setOffline } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { pressButton, pressSheetButton } from '../support/controls';
import { expect, test } from '../support/test';

test('Settings and credits', async ({ page }) => {
  await openAppWith(page);
  await openSettings(page);
  await captureScreen(page, 'settings');

  await pressButton(page, 'Home, Manchester');
  await pressSheetButton(page, /^Use my location/);
  await expect(page.getByText('Type your city instead')).toBeVisible();
  await captureScreen(page, 'home-sheet-denied');

  await page.getByRole('textbox', { name: 'City' }).fill('Portland');
  await captureScreen(page, 'home-sheet-matches');

  await pressSheetButton(page, 'Close');
  await pressButton(page, 'Credits and privacy');
  await captureScreen(page, 'credits');
});

test('signing out with unsent changes', async ({ page }) => {
  await openAppWith(page);
  await openSettings(page);
  await setOffline(page, true);
  await page.getByRole('radio', { name: 'Miles' }).click();
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sign-out-unsent');

  await pressSheetButton(page, 'Sign out');
  await expect(page.getByText('Some changes aren’t backed up')).toBeVisible();
  await captureScreen(page, 'welcome-unsent');
});

test('export and account deletion', async ({ page }) => {
  await openApp(page, createEmail('season'));
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: /^Delete account/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-data');

  await pressButton(page, /^Export a spreadsheet/);
  await captureScreen(page, 'export-spreadsheet');

  await pressSheetButton(page, 'Close');
  await setOffline(page, true);
  await pressButton(page, /^Delete account/);
  await captureScreen(page, 'delete-account');

  await pressSheetButton(page, 'Delete');
  await expect(page.getByRole('dialog').getByText('No connection')).toBeVisible();
  await captureScreen(page, 'delete-account-offline');
});
