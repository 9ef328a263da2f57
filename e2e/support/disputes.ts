import type { Page } from '@playwright/test';

import { openTab } from './app';
import { runServerCommand } from './serverCommand';

export async function openDisputes(page: Page) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: /^Disputes/ }).click();
}

/** Opens the sheet from Race detail. */
export async function openDisputeSheet(page: Page, action = 'Dispute the prediction') {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: action }).click();
}

export async function sendDispute(page: Page, note: string) {
  await page.getByRole('textbox', { name: 'What looks wrong?' }).fill(note);
  await page.getByRole('button', { name: 'Send dispute' }).click();
}

/** Answers the open dispute of the account as an operator does. */
export async function resolveDispute(accountId: string, reply: string) {
  const listing = await runServerCommand('disputes', 'list');
  const [, ticketNumber] = listing.match(new RegExp(`#(\\d+) open, .*account ${accountId}`));
  await runServerCommand('disputes', 'resolve', ticketNumber, reply);
}
