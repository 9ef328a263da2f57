import { randomInt } from 'node:crypto';
import type { Page } from '@playwright/test';

import { type AccountSeed, seedAccount } from '../../test/support/seedAccount';
import { API_URL } from './addresses';
import { openTab } from './app';
import { runServerCommand } from './serverCommand';

/** Creates an athlete with one alert, at a random point of the Southern Ocean, where no other test's races match it. */
export async function seedAccountWithAlert(seed: AccountSeed = {}) {
  const home = { homeLat: -randomInt(5000, 6500) / 100, homeLon: randomInt(-17_900, 17_900) / 100 };
  const account = await seedAccount(API_URL, { ...seed, athlete: home });
  const filter = { distanceBand: 'half', surface: 'road', maxTravelKm: 25, months: [] };
  await account.api.post('/alerts', { sport: 'run', ...home, filter });
  return { ...account, home };
}

/** Imports races that match the athlete's newest alert. Returns their ids. */
export async function importMatchingRaces(email: string, raceCount: number) {
  const output = await runServerCommand('dev:add-race', email, '--count', String(raceCount));
  return output.match(/dev-alert-\w+/g);
}

export async function openAlerts(page: Page) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: /^Race alerts/ }).click();
}
