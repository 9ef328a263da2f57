import { buildReadinessRecords } from '../../test/support/raceRecords';
import { buildRunNumbers } from '../../test/support/seedAccount';
import { openAppWith, setOffline } from '../support/app';
import { openSheet } from '../support/controls';
import { logResult } from '../support/results';
import { expect, test } from '../support/test';

const SPRING_HALF_GOAL = { name: 'Spring Half', isGoal: true };

test('acceptance check 4: a longer run raises readiness at once, and a chart point is added for today', async ({
  page,
}) => {
  await page.clock.install();
  await openAppWith(page, {
    numbers: buildRunNumbers({ longestKm: 8 }),
    trackedRaces: [SPRING_HALF_GOAL],
    records: buildReadinessRecords('r_102', [
      [-14, 70],
      [-7, 80],
    ]),
  });
  await expect(page.getByRole('button', { name: /^Goal race: Spring Half,.*readiness 85 of 100$/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /3 days recorded\. 85 today\. Up 15 since/ })).toBeVisible();
  await page.clock.fastForward('24:00:00');

  await openSheet(page, /^Longest run, 8 of 15.9 km, \+15 readiness/);
  await page.getByRole('textbox', { name: 'Longest run' }).fill('16');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /^Goal race: Spring Half,.*readiness 100 of 100$/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /4 days recorded\. 100 today\. Up 30 since/ })).toBeVisible();
});

test('a weekly average just short of the target is not called covered', async ({ page }) => {
  await openAppWith(page, { numbers: buildRunNumbers({ weeklyKm: 31.5 }), trackedRaces: [SPRING_HALF_GOAL] });

  await expect(page.getByRole('button', { name: 'Weekly distance, 31.5 of 31.7 km, Nearly there' })).toBeVisible();
});

test('shows the recovery after the last race has its result', async ({ page }) => {
  await page.clock.install();
  await openAppWith(page, { tier: 'season', trackedRaces: [{ name: 'Race Day 10K', role: 'peak' }] });
  await logResult(page, '5030', 7);

  await page.clock.fastForward('24:00:00');

  await expect(page.getByRole('button', { name: /^Season plan, Recovery · 3 days left/ })).toBeVisible();
});

test('a suggested race opens its detail', async ({ page }) => {
  await openAppWith(page);

  await page.getByRole('button', { name: /^Canal Flat 10K, fit 100/ }).click();

  await expect(page.getByRole('heading', { name: 'Canal Flat 10K', level: 1 })).toBeVisible();
});

test('the goal card works from a cold start without a connection', async ({ page }) => {
  await openAppWith(page, { trackedRaces: [SPRING_HALF_GOAL] });
  await expect(page.getByRole('button', { name: /^Goal race: Spring Half/ })).toBeVisible();

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByRole('button', { name: /^Predicted finish 1:47:01 – 1:53:39/ })).toBeVisible();
});
