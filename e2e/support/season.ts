import { expect, type Page } from '@playwright/test';

import { getDateInDays } from '../../test/support/seedAccount';
import { openTab } from './app';
import { getButton, openSheet } from './controls';

export const PEAK_MARATHON = { name: 'Autumn Peak Marathon', role: 'peak', dateOverride: getDateInDays(60) } as const;
export const TWO_RACES = [{ name: 'Canal Flat 10K' }, { name: 'Spring Half', isGoal: true }];
export const THREE_RACES = [...TWO_RACES, { name: 'Valley Skyline Trail Half' }];

export async function setBillingMode(page: Page, mode: string) {
  await page.evaluate((billingMode) => Object.assign(window.startworthyDev, { billingMode }), mode);
}

export async function openPaywall(page: Page) {
  await openTab(page, 'Profile');
  await getButton(page, /^Subscription,/).click();
}

export async function openPlan(page: Page) {
  await openTab(page, 'Races');
  await getButton(page, /^Season plan,/).click();
  await expect(page.getByRole('heading', { name: 'Season plan', level: 1 })).toBeVisible();
}

export async function saveTarget(page: Page, digits: string) {
  await openSheet(page, /^(Edit target|Set your own target)$/);
  await page.getByRole('textbox', { name: 'Target time' }).clear();
  await page.getByRole('textbox', { name: 'Target time' }).pressSequentially(digits);
  await getButton(page, 'Save target').click();
}

export async function expireSeason(page: Page) {
  await page.evaluate(() => window.startworthyDev.expireSeason());
  await page.reload();
}
