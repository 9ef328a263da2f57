import { API_URL } from '../support/addresses';
import { setOffline } from '../support/app';
import { getMessageField, openChatWith, sendMessage, submitMessage } from '../support/chat';
import { failRequests } from '../support/network';
import { expect, test } from '../support/test';

test('offline, the message is kept and can be sent later', async ({ page }) => {
  await openChatWith(page);
  await setOffline(page, true);

  await submitMessage(page, 'add the spring half');
  await expect(page.getByRole('alert')).toContainText('Chat is offline');
  await expect(getMessageField(page)).toHaveValue('add the spring half');

  await setOffline(page, false);
  await expect(page.getByText('Chat is offline')).toBeHidden();
  await getMessageField(page).press('Enter');
  await expect(page.getByRole('heading', { name: 'Add this race?' })).toBeVisible();
});

test('a timeout keeps the message', async ({ page }) => {
  await openChatWith(page);
  await page.route(`${API_URL}/chat`, () => undefined);

  await submitMessage(page, 'add the spring half');

  await expect(page.getByRole('progressbar', { name: 'Waiting for a reply' })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('That took too long');
  await expect(getMessageField(page)).toHaveValue('add the spring half');
});

test('a server error keeps the message', async ({ page }) => {
  await openChatWith(page);
  await failRequests(page, '/chat');

  await submitMessage(page, 'add the spring half');

  await expect(page.getByRole('alert')).toContainText('Something went wrong on our side');
  await expect(getMessageField(page)).toHaveValue('add the spring half');
});

test('a message can have 500 characters and no more', async ({ page }) => {
  await openChatWith(page);

  await getMessageField(page).fill('x'.repeat(503));
  await expect(page.getByText('3 characters over the limit of 500')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();

  await sendMessage(page, 'x'.repeat(500));
  await expect(page.getByText(/^I can add, drop or register a race/)).toBeVisible();
});

test('dictation completes a suggestion', async ({ page }) => {
  await openChatWith(page);
  await page.evaluate(() => (window.startworthyDev.nextTranscript = 'the trafford ten k'));

  await page.getByRole('button', { name: 'I registered for…' }).click();
  await page.getByRole('button', { name: 'Dictate' }).click();

  await expect(getMessageField(page)).toHaveValue('I registered for the trafford ten k');
});

test('a denied microphone leaves text working', async ({ page }) => {
  await openChatWith(page);
  await page.evaluate(() => (window.startworthyDev.isMicrophoneDenied = true));

  await page.getByRole('button', { name: 'Dictate' }).click();
  await expect(page.getByText('The microphone is off')).toBeVisible();

  await sendMessage(page, 'Add Berlin Marathon');
  await expect(page.getByRole('heading', { name: 'Add this race?' })).toBeVisible();
});
