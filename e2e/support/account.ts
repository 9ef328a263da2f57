import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

import { API_URL } from './addresses';
import { openTab } from './app';
import { pressButton } from './controls';

export async function openEmailScreen(page: Page) {
  await page.goto('/');
  await pressButton(page, 'Sign in with email');
}

export async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send code');
}

export async function enterCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
}

export async function openSettings(page: Page) {
  await openTab(page, 'Profile');
  await pressButton(page, 'Settings');
}

/** Presses a button and returns the file that the app offers to the share sheet, which is a download in the preview. */
export async function readSharedFile(page: Page, buttonName: RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return { fileName: download.suggestedFilename(), contents: await readFile(await download.path(), 'utf8') };
}

export function listAccountKeys(page: Page) {
  return page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('startworthy:account:')));
}

/** Cuts a stored value of the athlete's numbers short, as an interrupted write would. */
export async function truncateStoredNumbers(page: Page) {
  const key = (await listAccountKeys(page)).find((accountKey) => accountKey.includes(':fitnessNumber'));
  const value = await page.evaluate((storageKey) => localStorage.getItem(storageKey), key);
  await writeStoredValue(page, key, value.slice(0, 40));
  return { key, value };
}

export function writeStoredValue(page: Page, key: string, value: string) {
  return page.evaluate(([storageKey, text]) => localStorage.setItem(storageKey, text), [key, value]);
}

export function setStorageFull(page: Page, isFull: boolean) {
  return page.evaluate((shouldRefuse) => {
    window.originalSetItem ??= Storage.prototype.setItem;
    const refuseWrite = () => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    };
    Storage.prototype.setItem = shouldRefuse ? refuseWrite : window.originalSetItem;
  }, isFull);
}

/** Opens a race whose response lacks its course, which makes rendering throw. Returns the function that ends this. */
export async function crashApp(page: Page) {
  const url = `${API_URL}/races/r_102`;
  await page.route(url, (route) => route.fulfill({ json: { id: 'r_102', name: 'Spring Half', sport: 'run' } }));
  await page.goto('/race/r_102');
  await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
  return () => page.unroute(url);
}
