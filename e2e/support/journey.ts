import type { Page } from '@playwright/test';
import { addDays, parseISO } from 'date-fns';

import { API_URL } from './addresses';
import { openTab } from './app';
import { getField, openSheet, pressButton } from './controls';
import { fillWeeks } from './numbers';

/** Starts the app again at noon, `dayCount` days after `date`. The server's clock stays as it is. */
export async function restartOnDay(page: Page, date: string, dayCount: number) {
  await page.clock.setSystemTime(addDays(parseISO(`${date}T12:00`), dayCount));
  await page.goto('/');
}

/** The catalog's date of a race, read with the session of `page`. */
export async function fetchRaceDate(page: Page, raceId: string) {
  const token = await page.evaluate(() => localStorage.getItem('dev.token'));
  const response = await page.request.get(`${API_URL}/races/${raceId}`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return (await response.json()).date;
}

/** The last step of onboarding. `weekTexts` are newest first. */
export async function enterTraining(page: Page, weekTexts: string[], longestText: string) {
  await fillWeeks(page, weekTexts);
  await getField(page, /^Longest/).fill(longestText);
  await pressButton(page, 'Continue');
}

export async function saveNumber(page: Page, buttonName: string | RegExp, label: string, text: string) {
  await openSheet(page, buttonName);
  await getField(page, label).fill(text);
  await pressButton(page, 'Save');
}

export async function saveWeeks(page: Page, buttonName: string | RegExp, weekTexts: string[]) {
  await openSheet(page, buttonName);
  await fillWeeks(page, weekTexts);
  await pressButton(page, 'Save');
}

export async function returnToTab(page: Page, name: Parameters<typeof openTab>[1]) {
  await pressButton(page, 'Back');
  await openTab(page, name);
}
