import { createEmail } from '../../test/support/seedAccount';
import { openApp, openTab, setOffline } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { getMessageField, openChatWith, sendMessage, submitMessage } from '../support/chat';
import { holdRequests } from '../support/network';
import { expect, test } from '../support/test';

test('chat from the first message', async ({ page }) => {
  await openChatWith(page, { trackedRaces: [{ name: 'Manchester Marathon', isGoal: true }] });
  await captureScreen(page, 'chat-empty');

  await sendMessage(page, 'I signed up for the Trafford 10k');
  await page.getByRole('button', { name: 'Confirm' }).click();
  await sendMessage(page, 'drop the manchester marathon');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await captureScreen(page, 'chat-card');

  await page.getByRole('button', { name: 'Keep it' }).click();
  await sendMessage(page, 'registered for trafford');
  await sendMessage(page, 'my threshold pace is 4:50');
  await captureScreen(page, 'chat-number');

  await sendMessage(page, 'add london');
  await captureScreen(page, 'chat-candidates');
});

test('chat composer states', async ({ page }) => {
  await openApp(page, createEmail('season'));
  await openTab(page, 'Chat');
  await sendMessage(page, 'how fast will I be?');
  await page.evaluate(() => {
    // Zero-width words keep the dictation running during the capture.
    window.startworthyDev.nextTranscript = `put the Great North Run on my list please ${'\u200b '.repeat(400)}`;
  });
  await page.getByRole('button', { name: 'Dictate' }).click();
  await expect(page.getByText(/list please/)).toBeVisible();
  await captureScreen(page, 'chat-listening');
  await page.getByRole('button', { name: 'Stop dictation' }).click();

  await getMessageField(page).fill('');
  await page.evaluate(() => (window.startworthyDev.isMicrophoneDenied = true));
  await page.getByRole('button', { name: 'Dictate' }).click();
  await captureScreen(page, 'chat-microphone-denied');

  await setOffline(page, true);
  await submitMessage(page, 'add the Great North Run');
  await captureScreen(page, 'chat-offline');

  await setOffline(page, false);
  await holdRequests(page, '/chat');
  await submitMessage(page, 'add the Great North Run');
  await captureScreen(page, 'chat-waiting');
});
