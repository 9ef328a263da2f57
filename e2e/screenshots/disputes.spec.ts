import { createEmail } from '../../test/support/seedAccount';
import { openApp, openAppWith, openRace, setOffline } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { openDisputes, openDisputeSheet, sendDispute } from '../support/disputes';
import { holdRequests } from '../support/network';
import { expect, test } from '../support/test';

test('no disputes', async ({ page }) => {
  await openAppWith(page);
  await openDisputes(page);
  await expect(page.getByText('Nothing disputed')).toBeVisible();
  await captureScreen(page, 'disputes-empty');
});

test('disputes that are loading', async ({ page }) => {
  await openAppWith(page);
  await holdRequests(page, '/disputes');
  await openDisputes(page);
  await expect(page.getByRole('progressbar', { name: 'Loading your disputes' })).toBeVisible();
  await captureScreen(page, 'disputes-loading');
});

test('disputes in every status', async ({ page }) => {
  await openApp(page, createEmail('season'));
  await openRace(page, 'Pennine Hill 10K');
  await openDisputeSheet(page);
  await captureScreen(page, 'dispute-sheet');

  await setOffline(page, true);
  await sendDispute(page, 'I ran this course in 58 minutes last spring, on less training.');
  await page.getByRole('button', { name: 'View' }).click();
  await captureScreen(page, 'disputes');
});
