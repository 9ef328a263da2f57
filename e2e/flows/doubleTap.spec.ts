import type { Page } from '@playwright/test';

import { openAppWith, openTab } from '../support/app';
import { getButton, getField, openSheet } from '../support/controls';
import { expect, test } from '../support/test';

const TAP_DELAY_MS = 60;

/** The second tap lands on whatever the first one put at that point of the screen. */
async function tapTwice(page: Page, buttonName: string | RegExp) {
  await getButton(page, buttonName).dblclick({ delay: TAP_DELAY_MS });
}

test.beforeEach(async ({ page }) => {
  await openAppWith(page);
  await openTab(page, 'Profile');
});

test('a double tap on a button that opens a sheet leaves the sheet open', async ({ page }) => {
  await tapTwice(page, /^Edit Threshold pace,/);

  await getField(page, 'Threshold pace').click();

  await expect(getField(page, 'Threshold pace')).toBeFocused();
});

test('a double tap on Save does not press the tab behind the sheet', async ({ page }) => {
  await openSheet(page, /^Edit Longest run,/);
  await getField(page, 'Longest run').fill('18');

  await tapTwice(page, 'Save');

  await expect(getButton(page, 'Edit Longest run, 18 km')).toBeVisible();
});

test('a double tap on Back leaves one screen', async ({ page }) => {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Credits and privacy').click();

  await tapTwice(page, 'Back');

  await expect(getButton(page, /^Sign out/)).toBeVisible();
});
