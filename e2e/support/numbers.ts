import { expect, type Page } from '@playwright/test';
import { format, startOfISOWeek, subDays, subWeeks } from 'date-fns';

export function getField(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name, exact: true });
}

/** The weekly distance fields, newest first. Each is named by its dates. */
export function getWeekFields(page: Page) {
  return getField(page, /^\d+.* – \d+ \w+$/);
}

export async function fillWeeks(page: Page, texts: string[]) {
  for (const [index, text] of texts.entries()) await getWeekFields(page).nth(index).fill(text);
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** In a browser a sheet takes focus once the page is idle, which would interrupt typing that started before. */
export async function openSheet(page: Page, buttonName: string | RegExp) {
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByRole('button', { name: 'Close' })).toBeFocused();
}

/** Opens the sheet of a number on Profile. */
export async function editNumber(page: Page, label: string) {
  await openSheet(page, `Edit ${label},`);
}

export async function openHistory(page: Page, label: string) {
  await page.getByRole('button', { name: `${label} history,` }).click();
}

export function buildEntry(kind, value, ageDays = 0, overrides = {}) {
  const sport = kind.startsWith('power') ? 'ride' : 'run';
  return { kind, sport, value, enteredAt: subDays(new Date(), ageDays).toISOString(), source: 'typed', ...overrides };
}

/** A `weekCount` of 1 is the last completed week. */
export function buildWeekEntry(value, weekCount, overrides = {}) {
  const weekStart = format(subWeeks(startOfISOWeek(new Date()), weekCount), 'yyyy-MM-dd');
  return buildEntry('weeklyKm', value, (weekCount - 1) * 7, { weekStart, ...overrides });
}
