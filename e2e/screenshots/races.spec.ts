import type { Page } from '@playwright/test';

import { buildTrackedRaceRecord, buildUnloggedRaceRecords } from '../../test/support/raceRecords';
import { createEmail, getDateInDays } from '../../test/support/seedAccount';
import { openApp, openAppWith, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { fillResult, openResultSheet, showCompletedRaces } from '../support/results';
import { expect, test } from '../support/test';

async function openTrackRecord(page: Page) {
  await page.getByRole('button', { name: /^Track record/ }).click();
  await expect(page.getByRole('heading', { name: 'Track record', level: 1 })).toBeVisible();
}

test('races and track record with Season', async ({ page }) => {
  await openApp(page, createEmail('season'));
  await openTab(page, 'Races');
  await captureScreen(page, 'races-upcoming');

  await showCompletedRaces(page);
  await captureScreen(page, 'races-completed');

  await openTrackRecord(page);
  await captureScreen(page, 'track-record');
});

test('races and track record without races', async ({ page }) => {
  await openAppWith(page, { tier: 'season' });
  await openTab(page, 'Races');
  await captureScreen(page, 'races-upcoming-empty');

  await showCompletedRaces(page);
  await captureScreen(page, 'races-completed-empty');

  await openTrackRecord(page);
  await captureScreen(page, 'track-record-empty');
});

test('upcoming races that need attention', async ({ page }) => {
  await openAppWith(page, {
    athlete: { keptRaceIds: ['r_102', 'dev-cancelled'] },
    trackedRaces: [{ name: 'Spring Half', isGoal: true, catalogDate: getDateInDays(63) }],
    records: [
      ...buildUnloggedRaceRecords(),
      buildTrackedRaceRecord('dev-cancelled', 56),
      buildTrackedRaceRecord('dev-long-name', 126),
    ],
  });
  await openTab(page, 'Races');
  await captureScreen(page, 'races-upcoming-changes');
});

test('result sheet and the locked track record', async ({ page }) => {
  await openAppWith(page, {
    trackedRaces: [{ name: 'Spring Half', isGoal: true }],
    records: buildUnloggedRaceRecords(),
  });
  await openTab(page, 'Races');
  await openResultSheet(page);
  await page.getByRole('button', { name: 'Save result' }).click();
  await captureScreen(page, 'result-sheet-errors');

  await fillResult(page, '4610', 9);
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('Cool morning, and I held on to the lead group.');
  await captureScreen(page, 'result-sheet');

  await page.getByRole('button', { name: 'Save result' }).click();
  await expect(page.getByRole('button', { name: 'Update pace' })).toBeEnabled();
  await captureScreen(page, 'result-pace-offer');

  await page.getByRole('button', { name: 'Keep mine' }).click();
  await captureScreen(page, 'races-completed-free');

  await page.getByRole('button', { name: /^Edit result/ }).click();
  await page.getByRole('button', { name: 'Delete result' }).click();
  await captureScreen(page, 'result-delete');

  await page.getByRole('button', { name: 'Close' }).click();
  await openTrackRecord(page);
  await captureScreen(page, 'track-record-locked');
});

test('date correction', async ({ page }) => {
  await openAppWith(page, { trackedRaces: [{ name: 'Spring Half', dateOverride: getDateInDays(69) }] });
  await page.getByRole('button', { name: /^Next race: Spring Half/ }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: /^Correct the date/ }).click();
  await expect(page.getByRole('button', { name: /^Save/ })).toBeVisible();
  await captureScreen(page, 'race-date-sheet');
});
