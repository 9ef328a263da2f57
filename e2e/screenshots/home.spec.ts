import {
  buildReadinessRecords,
  buildTrackedRaceRecord,
  buildUnloggedRaceRecords,
} from '../../test/support/raceRecords';
import { buildRunNumbers, createEmail, getDateInDays } from '../../test/support/seedAccount';
import { openApp, openAppWith, setOffline } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

test('home with a goal and its history', async ({ page }) => {
  await openApp(page, createEmail('runner'));
  await captureScreen(page, 'home-goal');
});

test('home of a rider with a result to log', async ({ page }) => {
  await openApp(page, createEmail('rider'));
  await captureScreen(page, 'home-rider');
});

test('home without races', async ({ page }) => {
  await openAppWith(page);
  await expect(page.getByRole('heading', { name: /^Best fit for you/ })).toBeVisible();
  await captureScreen(page, 'home-empty');
});

test('home without races or numbers, offline', async ({ page }) => {
  await openAppWith(page, { numbers: [] });
  await setOffline(page, true);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'How it works' })).toBeVisible();
  await captureScreen(page, 'home-empty-offline');
});

test('home without a goal, then with its first readiness point', async ({ page }) => {
  await openAppWith(page, {
    athlete: { unitSystem: 'imperial' },
    numbers: buildRunNumbers({ weeklyKm: 20, longestKm: 14 }),
    records: [buildTrackedRaceRecord('dev-long-name', 126)],
  });
  await captureScreen(page, 'home-no-goal');

  await page.getByRole('button', { name: 'Make it my goal' }).click();
  await captureScreen(page, 'home-first-point');
});

test('home with gaps in the history, old numbers and a changed date', async ({ page }) => {
  const samples = [
    [-70, 41],
    [-66, 44],
    [-60, 43],
    [-41, 55],
    [-24, 62],
    [-20, 66],
    [-16, 71],
  ];
  await openAppWith(page, {
    numbers: buildRunNumbers({ longestKm: 12 }).map((entry) => ({
      ...entry,
      enteredAt: `${getDateInDays(-16)}T12:00:00.000Z`,
    })),
    trackedRaces: [{ name: 'Spring Half', isGoal: true, catalogDate: getDateInDays(63) }],
    records: buildReadinessRecords('r_102', samples),
  });
  await captureScreen(page, 'home-gaps');
});

test('home with a goal but no numbers', async ({ page }) => {
  await openAppWith(page, { numbers: [], trackedRaces: [{ name: 'Spring Half', isGoal: true }] });
  await captureScreen(page, 'home-no-numbers');
});

test('home with a cancelled goal', async ({ page }) => {
  await openAppWith(page, { records: [buildTrackedRaceRecord('dev-cancelled', 56, { isGoal: true })] });
  await captureScreen(page, 'home-goal-cancelled');
});

test('home after the goal race', async ({ page }) => {
  const samples = Array.from({ length: 12 }, (_, week) => [7 * week - 80, 56 + 4 * week]);
  await openAppWith(page, {
    records: [...buildUnloggedRaceRecords({ isGoal: true }), ...buildReadinessRecords('dev-past-10k', samples)],
  });
  await captureScreen(page, 'home-goal-passed');
});
