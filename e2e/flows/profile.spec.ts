import { getVisibleText, openAppWith, openTab, setOffline } from '../support/app';
import { buildEntry, buildWeekEntry, editNumber, fillWeeks, getWeekFields, openHistory } from '../support/numbers';
import { getButton, getField, pressButton } from '../support/controls';
import { expect, test } from '../support/test';

const GOAL_RACE = { name: 'Canal Flat 10K', isGoal: true };

async function openProfileWith(page, seed = {}) {
  await openAppWith(page, seed);
  await openTab(page, 'Profile');
}

test('acceptance check 6: a pace of 1:10 blocks Save with a message', async ({ page }) => {
  await openProfileWith(page);
  await editNumber(page, 'Threshold pace');
  await getField(page, 'Threshold pace').fill('1:10');
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText('Pace must be between 2:30 and 15:00');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await expect(getButton(page, 'Edit Threshold pace, 5:00 /km')).toBeVisible();
});

test('acceptance check 9: numbers and predictions work offline from a cold start', async ({ page }) => {
  await openAppWith(page, { trackedRaces: [GOAL_RACE] });
  await expect(getVisibleText(page, '47:58 – 50:56').first()).toBeVisible();
  await setOffline(page, true);
  await page.reload();

  await openTab(page, 'Races');
  await expect(getVisibleText(page, '47:58 – 50:56')).toBeVisible();
  await openTab(page, 'Profile');
  await editNumber(page, 'Threshold pace');
  await getField(page, 'Threshold pace').fill('4:50');
  await pressButton(page, 'Save');

  await openTab(page, 'Races');
  await expect(getVisibleText(page, '46:17 – 49:08')).toBeVisible();
  await openTab(page, 'Search');
  await expect(getVisibleText(page, 'Search needs a connection')).toBeVisible();
});

test('the sheet previews the goal race before anything is saved', async ({ page }) => {
  await openProfileWith(page, { trackedRaces: [GOAL_RACE] });
  await editNumber(page, 'Longest run');
  await getField(page, 'Longest run').fill('5');

  await expect(page.getByRole('img', { name: 'Now: 47:58 – 50:56, readiness 100' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'After saving: 49:48 – 55:03, readiness 90' })).toBeVisible();
});

test('a double tap on Save adds one entry, which Undo removes', async ({ page }) => {
  await openProfileWith(page);
  await editNumber(page, 'Longest run');
  await getField(page, 'Longest run').fill('20');
  await getButton(page, 'Save').dblclick();
  await expect(getButton(page, /^Longest run history, Updated today · was\s16 km/)).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getButton(page, 'Edit Longest run, 16 km')).toBeVisible();
});

test('Still correct renews pace and the longest run, and leaves old weeks where they are', async ({ page }) => {
  const numbers = [buildEntry('thresholdPace', 300, 21), buildEntry('longestKm', 16, 21), buildWeekEntry(40, 4)];
  await openProfileWith(page, { numbers });

  await pressButton(page, 'Still correct');

  await expect(getButton(page, 'Threshold pace history, Updated today')).toBeVisible();
  await expect(getButton(page, 'Longest run history, Updated today')).toBeVisible();
  await expect(getButton(page, /^Weekly distance history.*Updated 21 days ago/)).toBeVisible();
});

test('a missing last week is prompted for, and 0 counts towards the average', async ({ page }) => {
  await openProfileWith(page, { numbers: [buildWeekEntry(40, 2)] });

  await pressButton(page, 'Add last week');
  await fillWeeks(page, ['0']);
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Edit Weekly distance, 20 km')).toBeVisible();
  await expect(getButton(page, 'Add last week')).toBeHidden();
});

test('a runner adds ride numbers with 20 min power and keeps the run numbers', async ({ page }) => {
  await openProfileWith(page);
  await page.getByRole('radio', { name: 'Ride' }).click();
  await pressButton(page, 'Add 60 min power (FTP)');
  await getField(page, '20 min power').fill('270');
  await pressButton(page, 'Save');

  await expect(getButton(page, '20 min power history, Drives your predictions')).toBeVisible();
  await expect(getButton(page, 'Edit 20 min power, 270 W, 3.60 W/kg')).toBeVisible();
  await page.getByRole('radio', { name: 'Run' }).click();
  await expect(getButton(page, 'Edit Threshold pace, 5:00 /km')).toBeVisible();
});

test('a week from long ago is corrected from its history', async ({ page }) => {
  await openProfileWith(page, { numbers: [buildWeekEntry(40, 1), buildWeekEntry(400, 30)] });
  await openHistory(page, 'Weekly distance');
  await pressButton(page, /, 400 km, Typed/);
  await pressButton(page, 'Correct this week');
  await getWeekFields(page).fill('44');
  await pressButton(page, 'Save');

  await expect(getButton(page, /, 400 km, .*Replaced/)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Edit Weekly distance, 42 km')).toBeVisible();
});

test('an entry is disputed with its value attached', async ({ page }) => {
  const { api } = await openAppWith(page);
  await openTab(page, 'Profile');
  await openHistory(page, 'Threshold pace');
  await pressButton(page, /, 5:00 \/km, Typed/);
  await pressButton(page, /^Dispute,/);
  await getField(page, 'What looks wrong?').fill('I said 4:50');
  await pressButton(page, 'Send dispute');

  await expect
    .poll(async () => (await api.get('/disputes')).data.disputes[0]?.values[0])
    .toEqual({ label: 'Threshold pace', value: '5:00 /km' });
});

test('a history of ten years renders only the rows near the screen', async ({ page }) => {
  await openProfileWith(page, { numbers: Array.from({ length: 490 }, (_, index) => buildWeekEntry(40, index + 1)) });
  await openHistory(page, 'Weekly distance');

  await expect(getButton(page, /, 40 km, Typed/).first()).toBeVisible();
  expect(await getButton(page, /, 40 km, Typed/).count()).toBeLessThan(50);
});
