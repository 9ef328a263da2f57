import { createEmail } from '../../test/support/seedAccount';
import { openApp, openAppWith, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { buildEntry, buildWeekEntry, editNumber, openHistory } from '../support/numbers';
import { getField, pressButton } from '../support/controls';
import { test } from '../support/test';

test('Profile of a runner', async ({ page }) => {
  await openApp(page, createEmail('runner'));
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-run');

  await editNumber(page, 'Threshold pace');
  await getField(page, 'Threshold pace').fill('4:50');
  await captureScreen(page, 'number-sheet-pace');

  await pressButton(page, 'Save');
  await editNumber(page, 'Weekly distance');
  await captureScreen(page, 'number-sheet-weeks');

  await pressButton(page, 'Close');
  await page.getByRole('radio', { name: 'Ride' }).click();
  await captureScreen(page, 'profile-no-numbers');

  await page.getByRole('radio', { name: 'Run' }).click();
  await openHistory(page, 'Threshold pace');
  await captureScreen(page, 'history-pace');
});

test('Profile of a rider', async ({ page }) => {
  await openApp(page, createEmail('rider'));
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-ride');

  await editNumber(page, '20 min power');
  await getField(page, '20 min power').fill('200');
  await captureScreen(page, 'number-sheet-power');
});

test('Profile with old numbers and ten years of weeks, in miles', async ({ page }) => {
  const weeks = Array.from({ length: 490 }, (_, index) =>
    buildWeekEntry(55 - index / 20 + 12 * Math.sin(index / 8.3) + (index % 4) * 3, index + 4),
  );
  const numbers = [buildEntry('thresholdPace', 298, 21), buildEntry('longestKm', 21, 21), ...weeks];
  await openAppWith(page, { athlete: { unitSystem: 'imperial' }, numbers });
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-old-numbers');

  await openHistory(page, 'Longest run');
  await captureScreen(page, 'history-one-entry');

  await pressButton(page, /, Typed$/);
  await pressButton(page, /^Delete entry/);
  await captureScreen(page, 'history-empty');

  await pressButton(page, 'Back');
  await openHistory(page, 'Weekly distance');
  await page.getByRole('radio', { name: 'All' }).click();
  await captureScreen(page, 'history-ten-years');

  await page
    .getByRole('button', { name: /Typed on/ })
    .first()
    .click();
  await captureScreen(page, 'history-entry-actions');
});
