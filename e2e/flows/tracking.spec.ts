import type { Page } from '@playwright/test';

import { buildTrackedRaceRecord } from '../../test/support/raceRecords';
import { getDateInDays } from '../../test/support/seedAccount';
import { getVisibleText, openAppWith, openRace, openTab } from '../support/app';
import { expect, test } from '../support/test';

const TWO_RACES = [{ name: 'Spring Half' }, { name: 'Canal Flat 10K' }];

async function trackThirdRace(page: Page) {
  await openAppWith(page, { trackedRaces: TWO_RACES });
  await openRace(page, 'Pennine Hill 10K');
  await page.getByRole('button', { name: 'Track', exact: true }).click();
}

test('acceptance check 1: a third race opens the Paywall and is not tracked', async ({ page }) => {
  await trackThirdRace(page);
  await expect(page).toHaveURL(/\/paywall\?reason=raceLimit/);

  await page.goto('/races');
  await expect(getVisibleText(page, '2 of 2 tracked')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Pennine Hill 10K,/ })).toHaveCount(0);
});

test('a purchase tracks the race that opened the Paywall', async ({ page }) => {
  await trackThirdRace(page);

  await page.getByRole('button', { name: /^Subscribe/ }).click();

  await expect(page.getByRole('button', { name: 'Register', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await openTab(page, 'Races');
  await expect(getVisibleText(page, '3 tracked')).toBeVisible();
});

test('Undo restores a dropped race as the goal', async ({ page }) => {
  await openAppWith(page, { records: [buildTrackedRaceRecord('dev-cancelled', 56, { isGoal: true })] });
  await page.getByRole('button', { name: 'Drop this race' }).click();
  await expect(page.getByRole('button', { name: 'No races yet — find one' })).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: /^Goal race: Harbour Night 10K/ })).toBeVisible();
});

test('the notice of a changed date goes once it is acknowledged', async ({ page }) => {
  await openAppWith(page, { trackedRaces: [{ name: 'Spring Half', catalogDate: getDateInDays(63) }] });
  await openTab(page, 'Races');
  await expect(page.getByRole('button', { name: /^Spring Half,.*Date changed$/ })).toBeVisible();

  await page.getByRole('button', { name: 'Got it' }).click();

  await expect(page.getByRole('button', { name: /^Spring Half,.*Tracked$/ })).toBeVisible();
});

test('a read-only race refuses a change and says why', async ({ page }) => {
  const movedRace = { name: 'Valley Skyline Trail Half', catalogDate: getDateInDays(91) };
  await openAppWith(page, { trackedRaces: [...TWO_RACES, movedRace] });

  await page.getByRole('button', { name: 'Got it' }).click();

  await expect(page.getByText('This race is read-only on the free plan').first()).toBeVisible();
});

test('the countdown follows a corrected date', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-03-01T12:00Z') });
  await openAppWith(page, { trackedRaces: [{ name: 'Spring Half', isGoal: true, dateOverride: '2027-03-20' }] });
  await page.getByRole('button', { name: /^Goal race: Spring Half/ }).click();

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: /^Correct the date/ }).click();
  await page.getByRole('button', { name: /27 March 2027/ }).click();
  await page.getByRole('button', { name: 'Save Sat 27 Mar' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('heading', { name: '26 days to go', level: 1 })).toBeVisible();
});
