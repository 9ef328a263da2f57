import { getVisibleText, openAppWith, openRace, setOffline } from '../support/app';
import { openDisputeSheet, resolveDispute, sendDispute } from '../support/disputes';
import { expect, test } from '../support/test';

test('a dispute written offline is sent later and shows the operator’s reply', async ({ page }) => {
  const { accountId } = await openAppWith(page);
  await openRace(page, 'Canal Flat 10K');
  await setOffline(page, true);

  await openDisputeSheet(page);
  await sendDispute(page, 'I ran 46 minutes here last month.');
  await page.getByRole('button', { name: 'View' }).click();
  await expect(getVisibleText(page, /^Waiting to send$/)).toBeVisible();
  await expect(getVisibleText(page, '47:58 – 50:56')).toBeVisible();

  await setOffline(page, false);
  await expect(getVisibleText(page, /^Open$/)).toBeVisible();

  await resolveDispute(accountId, 'That result suggests a faster threshold pace.');
  await page.reload();
  await expect(getVisibleText(page, /^Resolved$/)).toBeVisible();
  await expect(getVisibleText(page, 'That result suggests a faster threshold pace.')).toBeVisible();
});

test('a note is limited to 2,000 characters', async ({ page }) => {
  const { api } = await openAppWith(page);
  await openRace(page, 'Canal Flat 10K');

  await openDisputeSheet(page, 'Dispute the race details');
  await sendDispute(page, 'x'.repeat(2001));

  await expect
    .poll(async () => (await api.get('/disputes')).data.disputes.map(({ note }) => note.length))
    .toEqual([2000]);
});
