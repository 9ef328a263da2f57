import { createEmail } from '../../test/support/seedAccount';
import { readSharedFile } from '../support/account';
import { openApp, openAppWith, openTab, setOffline } from '../support/app';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/test';

async function exportJson(page) {
  await openTab(page, 'Profile');
  return (await readSharedFile(page, /^Export everything/)).contents;
}

test('acceptance check 11: Export offers a JSON file with every entity', async ({ page }) => {
  await openApp(page, createEmail('season'));
  const { formatVersion, athlete, ...lists } = JSON.parse(await exportJson(page));

  expect(formatVersion).toBe(1);
  expect(athlete).toMatchObject({ sport: 'run', tier: 'season', homeCity: 'Manchester' });
  expect(
    Object.keys(lists)
      .filter((key) => lists[key][0]?.id !== undefined)
      .sort(),
  ).toEqual([
    'alertSends',
    'alerts',
    'chatMessages',
    'disputes',
    'fitnessNumbers',
    'planBlocks',
    'predictions',
    'races',
    'readinessPoints',
    'results',
    'trackedRaces',
  ]);
});

test('a free athlete exports a live prediction offline from a cold start', async ({ page }) => {
  await openAppWith(page, { trackedRaces: [{ name: 'Canal Flat 10K' }] });
  await setOffline(page, true);
  await page.reload();

  expect(JSON.parse(await exportJson(page)).predictions).toMatchObject([{ midSec: 2967, isFrozen: false }]);
});

test('the export does not contain the session token', async ({ page }) => {
  await openApp(page, createEmail('runner'));
  const token = await page.evaluate(() => localStorage.getItem('dev.token'));

  expect(await exportJson(page)).not.toContain(token);
});

test('a spreadsheet of results keeps a note as text', async ({ page }) => {
  const loggedAt = new Date().toISOString();
  const data = { trackedRaceId: 'dev-today-10k', didFinish: false, note: '=1+1, "très" tired\nsore', loggedAt };
  await openAppWith(page, {
    trackedRaces: [{ name: 'Race Day 10K', status: 'completed' }],
    records: [{ type: 'result', id: 'dev-today-10k', updatedAt: loggedAt, data }],
  });
  await openTab(page, 'Profile');
  await pressButton(page, /^Export a spreadsheet/);
  const { contents } = await readSharedFile(page, /^Results/);

  expect(contents).toContain(`,"'=1+1, ""très"" tired\nsore",`);
});
