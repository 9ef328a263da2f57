import { test as testWithErrors } from '@playwright/test';

import { createEmail } from '../../test/support/seedAccount';
import {
  crashApp,
  openSettings,
  readSharedFile,
  setStorageFull,
  truncateStoredNumbers,
  writeStoredValue,
} from '../support/account';
import { openAppWith, openTab, setOffline, signIn } from '../support/app';
import { pressButton, pressSheetButton } from '../support/controls';
import { failRequests } from '../support/network';
import { expect, test } from '../support/test';

async function countNumbers(page) {
  await openTab(page, 'Profile');
  return JSON.parse((await readSharedFile(page, /^Export everything/)).contents).fitnessNumbers.length;
}

async function openWithTruncatedNumbers(page) {
  await openAppWith(page);
  const stored = await truncateStoredNumbers(page);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'We couldn’t open your data' })).toBeVisible();
  return stored;
}

test('a failed restore opens Home once a retry succeeds', async ({ page }) => {
  const acceptRequests = await failRequests(page, '/sync', 503, 'service_unavailable');
  await signIn(page, createEmail('runner'));
  await pressButton(page, 'Try again');
  await acceptRequests();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible({ timeout: 30_000 });
});

test('a failed restore can be left by signing out', async ({ page }) => {
  await failRequests(page, '/sync', 503, 'service_unavailable');
  await signIn(page, createEmail('runner'));
  await pressButton(page, 'Sign out');

  await expect(page.getByRole('button', { name: 'Sign in with email' })).toBeVisible();
});

test('Retry opens the data once it can be read', async ({ page }) => {
  const { key, value } = await openWithTruncatedNumbers(page);
  await writeStoredValue(page, key, value);
  await pressButton(page, 'Retry');

  expect(await countNumbers(page)).toBe(6);
});

test('Restore from account brings back numbers that cannot be read', async ({ page }) => {
  await openWithTruncatedNumbers(page);
  await pressButton(page, 'Restore from account');
  await pressSheetButton(page, 'Restore');

  expect(await countNumbers(page)).toBe(6);
});

test('a change that a full storage refused is saved by Retry', async ({ page }) => {
  await openAppWith(page);
  await openSettings(page);
  await setOffline(page, true);
  await setStorageFull(page, true);
  await page.getByRole('radio', { name: 'Miles' }).click();
  await expect(page.getByRole('alert')).toContainText('isn’t saved on this phone');
  await setStorageFull(page, false);
  await pressButton(page, 'Retry');
  await expect(page.getByRole('alert')).toBeHidden();
  await page.reload();

  await expect(page.getByRole('radio', { name: 'Miles' })).toBeChecked();
});

test('an unknown link leads a signed-in athlete back to Home', async ({ page }) => {
  await openAppWith(page);
  await page.goto('/no-such-screen');
  await pressButton(page, 'Back to the start');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('an unknown link leads a signed-out athlete back to Welcome', async ({ page }) => {
  await page.goto('/no-such-screen');
  await pressButton(page, 'Back to the start');

  await expect(page.getByRole('button', { name: 'Sign in with email' })).toBeVisible();
});

testWithErrors('the app carries on after a screen that keeps crashing', async ({ page }) => {
  await openAppWith(page);
  await crashApp(page);
  await pressButton(page, 'Try again');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
