import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

import type { AccountSeed } from '../../test/support/seedAccount';
import { openAppWith, openTab } from './app';
import { expect } from './test';

export async function openChatWith(page: Page, seed: AccountSeed = {}) {
  const account = await openAppWith(page, seed);
  await openTab(page, 'Chat');
  return account;
}

export function getMessageField(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function submitMessage(page: Page, text: string) {
  await getMessageField(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Sends `text` and waits for the answer. */
export async function sendMessage(page: Page, text: string) {
  const response = page.waitForResponse((candidate) => candidate.url().endsWith('/chat'));
  await submitMessage(page, text);
  await response;
  await expect(page.getByRole('progressbar', { name: 'Waiting for a reply' })).toBeHidden();
}

export function buildMessageRecord(at: Date, data) {
  const timestamp = at.toISOString();
  return { type: 'chatMessage', id: randomUUID(), updatedAt: timestamp, data: { ...data, at: timestamp } };
}
