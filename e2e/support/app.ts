import { expect, type Page } from '@playwright/test';

import { type AccountSeed, seedAccount } from '../../test/support/seedAccount';
import { API_URL } from './addresses';

/** Signs in from Welcome with an address at example.com. */
export async function signIn(page: Page, email: string) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill('000000');
}

/** Signs in as an athlete who has finished onboarding, and waits for the tabs. */
export async function openApp(page: Page, email: string) {
  await signIn(page, email);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Creates an account with `seed` on the server and opens the app as that athlete. */
export async function openAppWith(page: Page, seed: AccountSeed = {}) {
  const account = await seedAccount(API_URL, seed);
  await openApp(page, account.email);
  return account;
}

export async function openTab(page: Page, name: 'Home' | 'Search' | 'Chat' | 'Races' | 'Profile') {
  await page.getByRole('tab', { name }).click();
}

/** Finds a race by name in Search and opens its first edition. */
export async function openRace(page: Page, name: string) {
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill(name);
  await page
    .getByRole('button', { name: new RegExp(`^${name},`) })
    .first()
    .click();
  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
}

/** Matches text on the visible screen only: the screens behind it stay in the page. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
}

/** Airplane mode as the app sees it. The bundle stays reachable, so that a reload stands for a cold start. */
export async function setOffline(page: Page, isOffline: boolean) {
  if (isOffline) await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  else await page.unroute(`${API_URL}/**`);

  await page.addInitScript(setOnlineState, !isOffline);
  await page.evaluate(setOnlineState, !isOffline);
}

function setOnlineState(isOnline) {
  Object.defineProperty(navigator, 'onLine', { configurable: true, value: isOnline });
  navigator.connection.dispatchEvent(new Event('change'));
}
