import { expect, type Page } from '@playwright/test';

/** A string matches any part of the name. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

export function getField(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function pressSheetButton(page: Page, name: string | RegExp) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** In a browser a sheet takes focus once the page is idle, which would interrupt typing that started before. */
export async function openSheet(page: Page, buttonName: string | RegExp) {
  await getButton(page, buttonName).click();
  await expect(getButton(page, 'Close')).toBeFocused();
}
