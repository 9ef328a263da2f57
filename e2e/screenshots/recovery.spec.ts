import { test as testWithErrors } from '@playwright/test';

import { createEmail } from '../../test/support/seedAccount';
import { crashApp, openSettings, setStorageFull, truncateStoredNumbers } from '../support/account';
import { API_URL } from '../support/addresses';
import { openAppWith, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { holdRequests } from '../support/network';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/test';

test('restoring an account', async ({ page }) => {
  await holdRequests(page, '/sync');
  await signIn(page, createEmail('runner'));
  await expect(page.getByRole('heading', { name: 'Fetching your season' })).toBeVisible();
  await captureScreen(page, 'restoring');

  await page.route(`${API_URL}/sync`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'restoring-failed');
});

test('a full storage', async ({ page }) => {
  await openAppWith(page);
  await openSettings(page);
  await setStorageFull(page, true);
  await page.getByRole('radio', { name: 'Miles' }).click();
  await expect(page.getByText('isn’t saved on this phone')).toBeVisible();
  await captureScreen(page, 'write-failed');
});

test('an unreadable storage', async ({ page }) => {
  await openAppWith(page);
  await truncateStoredNumbers(page);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'storage-error');

  await pressButton(page, 'Restore from account');
  await captureScreen(page, 'storage-error-restore');
});

test('an unknown link', async ({ page }) => {
  await page.goto('/no-such-screen');
  await expect(page.getByRole('heading', { name: 'Off course' })).toBeVisible();
  await captureScreen(page, 'not-found');
});

testWithErrors('a crash', async ({ page }) => {
  await openAppWith(page);
  await crashApp(page);
  await captureScreen(page, 'crash');
});
