import { buildRideNumbers, getDateInDays } from '../../test/support/seedAccount';
import { openAppWith } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { PEAK_MARATHON, saveTarget, THREE_RACES, TWO_RACES } from '../support/season';
import { getButton } from '../support/controls';
import { expect, test } from '../support/test';

const LONG_NAME =
  'The Royal Borough Riverside, Commons and Deer Park Anniversary Charity Trail Challenge for Local Hospices';

test('season plan', async ({ page }) => {
  const focusRace = { name: 'Canal Flat 10K', role: 'focus', dateOverride: getDateInDays(13) };
  const otherRaces = [{ name: LONG_NAME, dateOverride: getDateInDays(50) }, { name: 'Quayside Lights 5K' }];
  await openAppWith(page, { tier: 'season', trackedRaces: [PEAK_MARATHON, focusRace, ...otherRaces] });
  await page.goto('/plan');
  await expect(getButton(page, /^Peak race target/)).toBeVisible();
  await captureScreen(page, 'plan');

  await page.getByRole('radio', { name: 'Calendar' }).click();
  await captureScreen(page, 'plan-calendar');

  await page.getByRole('radio', { name: 'Blocks' }).click();
  await getButton(page, /^Change focus race/).click();
  await captureScreen(page, 'plan-role-sheet');

  await page.getByRole('radio', { name: LONG_NAME }).click();
  await getButton(page, 'Undo').waitFor({ state: 'visible' });
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });
  await captureScreen(page, 'plan-taper-warning');
});

test('season plan without a peak race', async ({ page }) => {
  await openAppWith(page, { tier: 'season', trackedRaces: THREE_RACES });
  await page.goto('/plan');
  await expect(page.getByRole('heading', { name: 'Choose your peak race' })).toBeVisible();
  await captureScreen(page, 'plan-no-peak');
});

test('season plan and target without races', async ({ page }) => {
  await openAppWith(page, { tier: 'season' });
  await page.goto('/plan');
  await expect(getButton(page, 'Find a race')).toBeVisible();
  await captureScreen(page, 'plan-no-races');

  await page.goto('/target/r_102');
  await expect(getButton(page, 'Open the race')).toBeVisible();
  await captureScreen(page, 'target-untracked');
});

test('locked plan and target', async ({ page }) => {
  await openAppWith(page, { trackedRaces: TWO_RACES });
  await page.goto('/plan');
  await expect(getButton(page, 'Unlock with Season')).toBeVisible();
  await captureScreen(page, 'plan-locked');

  await page.goto('/target/r_102');
  await expect(getButton(page, 'Unlock with Season')).toBeVisible();
  await captureScreen(page, 'target-locked');
});

test('locked plan without races', async ({ page }) => {
  await openAppWith(page);
  await page.goto('/plan');
  await expect(getButton(page, 'Unlock with Season')).toBeVisible();
  await captureScreen(page, 'plan-locked-example');
});

test('race-day target', async ({ page }) => {
  await openAppWith(page, { tier: 'season', trackedRaces: [{ name: 'Spring Half' }] });
  await page.goto('/target/r_102');
  await expect(getButton(page, 'Set your own target')).toBeVisible();
  await captureScreen(page, 'target');

  await saveTarget(page, '145');
  await captureScreen(page, 'target-sheet-error');
});

test('race-day targets of a rider in miles', async ({ page }) => {
  await openAppWith(page, {
    tier: 'season',
    athlete: { sport: 'ride', unitSystem: 'imperial' },
    numbers: buildRideNumbers(),
    trackedRaces: [{ name: 'Dark Peak Gravel 90', targetSec: 12_600, splitStrategy: 'negative' }, { name: LONG_NAME }],
  });
  await page.goto('/target/dev-gravel-ride');
  await expect(getButton(page, 'Edit target')).toBeVisible();
  await captureScreen(page, 'target-ride');

  await page.goto('/target/dev-long-name');
  await expect(getButton(page, 'Set your own target')).toBeVisible();
  await captureScreen(page, 'target-no-numbers');
});
