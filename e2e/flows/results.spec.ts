import type { Page } from '@playwright/test';

import { buildTrackedRaceRecord, buildUnloggedRaceRecords } from '../../test/support/raceRecords';
import type { AccountSeed } from '../../test/support/seedAccount';
import { getVisibleText, openApp, openAppWith, openTab, setOffline } from '../support/app';
import { editNumber } from '../support/numbers';
import { fillResult, logResult, openResultSheet, showCompletedRaces } from '../support/results';
import { openSheet } from '../support/controls';
import { expect, test } from '../support/test';

/** Opens the Races tab with a 10 km race whose range was 48:00–52:00 and which has no result. */
async function openRacesTab(page: Page, seed: AccountSeed = {}) {
  const account = await openAppWith(page, { records: buildUnloggedRaceRecords(), ...seed });
  await openTab(page, 'Races');
  return account;
}

function getResultRow(page: Page) {
  return page.getByRole('button', { name: /^Mersey Meadows 10K,/ });
}

async function expectThresholdPace(page: Page, pace: string) {
  await openTab(page, 'Profile');
  await editNumber(page, 'Threshold pace');
  await expect(page.getByRole('textbox', { name: 'Threshold pace' })).toHaveValue(pace);
}

test('acceptance check 5: 50:30 is inside 48:00–52:00, and the hit rate is 100% (1/1)', async ({ page }) => {
  await openRacesTab(page, { tier: 'season' });

  await logResult(page, '5030', 7);

  await expect(getResultRow(page)).toHaveAccessibleName(/50:30, Inside, predicted 48:00 – 52:00, effort 7$/);
  await expect(getVisibleText(page, '100% (1/1)')).toBeVisible();
});

test('editing numbers after a race leaves its badge and range unchanged', async ({ page }) => {
  await openAppWith(page, { records: [buildTrackedRaceRecord('dev-past-10k', -3)] });
  await logResult(page, '5030', 7);

  await expectThresholdPace(page, '5:00');
  await page.getByRole('textbox', { name: 'Threshold pace' }).fill('4:00');
  await page.getByRole('button', { name: 'Save' }).click();
  await showCompletedRaces(page);

  await expect(getResultRow(page)).toHaveAccessibleName(/50:30, Inside, predicted 48:16 – 51:15/);
});

test('a result logged offline reaches a second phone', async ({ page, browser }) => {
  const { email, api } = await openRacesTab(page);
  await setOffline(page, true);
  await logResult(page, '5030', 7);
  await expect(getResultRow(page)).toHaveAccessibleName(/50:30, Inside/);

  await setOffline(page, false);
  const listStoredTypes = async () => (await api.post('/sync', { records: [] })).data.records.map(({ type }) => type);
  await expect.poll(listStoredTypes).toContain('result');
  const secondPhone = await browser.newPage();
  await openApp(secondPhone, email);
  await showCompletedRaces(secondPhone);

  await expect(getResultRow(secondPhone)).toHaveAccessibleName(/50:30, Inside/);
  await secondPhone.close();
});

test('the finish time field fills from the right', async ({ page }) => {
  await openRacesTab(page);
  await openResultSheet(page);
  const field = page.getByRole('textbox', { name: 'Finish time' });

  await field.pressSequentially('50:30');
  await expect(field).toHaveValue('50:30');

  await fillResult(page, '381500', 7);
  await expect(field).toHaveValue('38:15:00');
});

test('a finish time of 48 hours is refused', async ({ page }) => {
  await openRacesTab(page);

  await logResult(page, '480000', 7);

  await expect(page.getByText('Finish time must be above zero and under 48 hours')).toBeVisible();
});

test('a race that was not finished is counted beside the hit rate', async ({ page }) => {
  await openRacesTab(page, { tier: 'season' });
  await openResultSheet(page);

  await page.getByRole('radio', { name: 'Did not finish' }).click();
  await page.getByRole('button', { name: 'Save result' }).click();

  await expect(getResultRow(page)).toHaveAccessibleName(/Did not finish/);
  await expect(page.getByRole('button', { name: /^Track record, No hit rate yet.*1 not finished$/ })).toBeVisible();
});

test('a race that was never started can be dropped from the sheet', async ({ page }) => {
  await openRacesTab(page);
  await openResultSheet(page);

  await page.getByRole('radio', { name: 'Did not finish' }).click();
  await page.getByRole('button', { name: 'Never started? Drop the race' }).click();

  await expect(page.getByRole('heading', { name: 'Nothing coming up' })).toBeVisible();
});

test('a result without a prediction is unscored', async ({ page }) => {
  await openRacesTab(page, { numbers: [], records: [buildTrackedRaceRecord('dev-past-10k', -3)] });

  await logResult(page, '5030', 7);

  await expect(getResultRow(page)).toHaveAccessibleName(/50:30, Unscored/);
});

test('an edited finish time is judged against the same range', async ({ page }) => {
  await openRacesTab(page);
  await logResult(page, '5030', 7);

  await openSheet(page, /^Edit result/);
  await fillResult(page, '5201', 7);
  await page.getByRole('button', { name: 'Save result' }).click();

  await expect(getResultRow(page)).toHaveAccessibleName(/52:01, Outside, predicted 48:00 – 52:00/);
});

test('declining the implied pace keeps the threshold pace', async ({ page }) => {
  await openRacesTab(page);
  await logResult(page, '4610', 9);

  await page.getByRole('button', { name: 'Keep mine' }).click();

  await expectThresholdPace(page, '5:00');
});

test('a double tap on Save does not accept the implied pace', async ({ page }) => {
  await openRacesTab(page);
  await openResultSheet(page);
  await fillResult(page, '4610', 9);

  await page.getByRole('button', { name: 'Save result' }).dblclick({ position: { x: 300, y: 24 }, delay: 60 });

  await expect(page.getByRole('button', { name: 'Update pace' })).toBeEnabled();
});

test('the hit rate is locked on the free tier', async ({ page }) => {
  await openRacesTab(page);
  await logResult(page, '5030', 7);

  await page.getByRole('button', { name: /^Track record, locked/ }).click();

  await expect(page.getByRole('button', { name: 'Unlock with Season' })).toBeVisible();
  await expect(page.getByText('100% (1/1)')).toHaveCount(0);
});

test('the track record says that its chart leaves out a ninth finish', async ({ page }) => {
  const idSuffixes = [
    'past-10k',
    'past-half',
    'past-trail',
    'past-marathon',
    'past-ride',
    'flat-10k',
    'hill-10k',
    'skyline',
    'road-ride',
  ];
  const updatedAt = new Date().toISOString();
  const finish = {
    didFinish: true,
    finishSec: 3030,
    range: { lowSec: 2880, midSec: 3000, highSec: 3120 },
    insideRange: true,
  };
  const records = idSuffixes
    .map((suffix) => `dev-${suffix}`)
    .flatMap((id) => [
      buildTrackedRaceRecord(id, -3, { status: 'completed' }),
      { type: 'result', id, updatedAt, data: { ...finish, trackedRaceId: id, loggedAt: updatedAt } },
    ]);
  await openAppWith(page, { tier: 'season', records });
  await showCompletedRaces(page);

  await page.getByRole('button', { name: /^Track record, 100% \(9\/9\)/ }).click();

  await expect(page.getByText('The chart shows your last 8 finishes')).toBeVisible();
});
