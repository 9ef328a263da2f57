import type { Page } from '@playwright/test';
import { format, startOfISOWeek, subDays, subWeeks } from 'date-fns';

import { getField, openSheet } from './controls';

/** The weekly distance fields, newest first. Each is named by its dates. */
export function getWeekFields(page: Page) {
  return getField(page, /^\d+.* – \d+ \w+$/);
}

export async function fillWeeks(page: Page, texts: string[]) {
  for (const [index, text] of texts.entries()) await getWeekFields(page).nth(index).fill(text);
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
