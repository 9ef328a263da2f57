import { buildRideNumbers } from '../../test/support/seedAccount';
import { getVisibleText, openAppWith, openRace } from '../support/app';
import { logResult } from '../support/results';
import { saveTarget } from '../support/season';
import { getButton } from '../support/controls';
import { expect, test } from '../support/test';

async function openTarget(page, race, seed = {}) {
  await openAppWith(page, { tier: 'season', trackedRaces: [race], ...seed });
  await openRace(page, race.name);
  await getButton(page, /^Race-day target/).click();
}

test('a target outside the range says so, and resets to the middle time', async ({ page }) => {
  await openTarget(page, { name: 'Canal Flat 10K', targetSec: 2700 });
  await expect(getVisibleText(page, 'Faster than your predicted range · 4:30 /km')).toBeVisible();

  await getButton(page, 'Edit target').click();
  await getButton(page, 'Reset to predicted 49:27').click();

  await expect(getVisibleText(page, 'Inside your predicted range · 4:57 /km')).toBeVisible();
});

test('a ride’s splits are speeds in the athlete’s units', async ({ page }) => {
  const rider = { athlete: { sport: 'ride', unitSystem: 'imperial' }, numbers: buildRideNumbers() };

  await openTarget(page, { name: 'Dark Peak Gravel 90', targetSec: 10_800, splitStrategy: 'negative' }, rider);

  await expect(getVisibleText(page, '1:00:54 at 18.4 mph')).toBeVisible();
  await expect(getVisibleText(page, 'at 37.3 mi')).toBeVisible();
});

test('an athlete without numbers can set a target', async ({ page }) => {
  await openTarget(page, { name: 'Canal Flat 10K' }, { numbers: [] });
  await expect(page.getByRole('heading', { name: 'Add numbers to predict' })).toBeVisible();

  await saveTarget(page, '6000');

  await expect(getVisibleText(page, '20:00 at 6:00 /km')).toHaveCount(3);
});

test('the target of a completed race is read-only', async ({ page }) => {
  await openAppWith(page, { tier: 'season', trackedRaces: [{ name: 'Race Day 10K', targetSec: 3000 }] });
  await openRace(page, 'Race Day 10K');
  await logResult(page, '5030', 7);

  await getButton(page, /^Race-day target/).click();

  await expect(getVisibleText(page, 'You finished in 50:30')).toBeVisible();
  await expect(getButton(page, 'Edit target')).toHaveCount(0);
});
