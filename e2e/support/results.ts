import type { Page } from '@playwright/test';

import { openTab } from './app';
import { openSheet } from './controls';

export async function showCompletedRaces(page: Page) {
  await openTab(page, 'Races');
  await page.getByRole('radio', { name: 'Completed' }).click();
}

export async function openResultSheet(page: Page) {
  await openSheet(page, /^Log result for/);
}

/** Types the digits one by one, as on a number pad, and picks the effort. */
export async function fillResult(page: Page, digits: string, effort: number) {
  await page.getByRole('textbox', { name: 'Finish time' }).clear();
  await page.getByRole('textbox', { name: 'Finish time' }).pressSequentially(digits);
  await page.getByRole('radio', { name: `Effort ${effort},` }).click();
}

export async function logResult(page: Page, digits: string, effort: number) {
  await openResultSheet(page);
  await fillResult(page, digits, effort);
  await page.getByRole('button', { name: 'Save result' }).click();
}
