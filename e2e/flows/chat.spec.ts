import { subHours } from 'date-fns';

import { buildRideNumbers } from '../../test/support/seedAccount';
import { openTab, setOffline } from '../support/app';
import { buildMessageRecord, getMessageField, openChatWith, sendMessage } from '../support/chat';
import { expect, test } from '../support/test';

const TWO_RACES = [{ name: 'Spring Half' }, { name: 'Canal Flat 10K' }];

async function fetchRecords(api, type) {
  const { records } = (await api.post('/sync', { records: [] })).data;
  return records.filter((record) => record.type === type && record.data).map((record) => record.data);
}

async function fetchRaceStatuses(api) {
  return Object.fromEntries((await fetchRecords(api, 'trackedRace')).map(({ raceId, status }) => [raceId, status]));
}

test('acceptance check 7: a race stays tracked until the drop is confirmed', async ({ page }) => {
  const { api } = await openChatWith(page, { trackedRaces: [{ name: 'Spring Half' }] });

  await sendMessage(page, 'drop the spring half');
  await expect(page.getByRole('heading', { name: 'Drop this race?' })).toBeVisible();
  await openTab(page, 'Races');
  await expect(page.getByRole('button', { name: /^Spring Half/ })).toBeVisible();
  await expect.poll(() => fetchRecords(api, 'chatMessage')).toHaveLength(2);
  expect(await fetchRaceStatuses(api)).toEqual({ r_102: 'interested' });

  await openTab(page, 'Chat');
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(page.getByRole('button', { name: 'Spring Half, Dropped from your races' })).toBeVisible();
  await expect.poll(() => fetchRaceStatuses(api)).toEqual({ r_102: 'dropped' });
});

test('a declined card changes nothing and survives a restart', async ({ page }) => {
  const { api } = await openChatWith(page, { trackedRaces: [{ name: 'Spring Half' }] });
  await sendMessage(page, 'I’m out of the spring half');

  await page.getByRole('button', { name: 'Keep it' }).click();
  await expect
    .poll(() => fetchRecords(api, 'chatMessage'))
    .toContainEqual(expect.objectContaining({ confirmed: false }));
  await setOffline(page, true);
  await page.reload();

  await expect(page.getByRole('button', { name: 'Spring Half, Kept on your list' })).toBeVisible();
  expect(await fetchRaceStatuses(api)).toEqual({ r_102: 'interested' });
});

test('confirming a third race opens the Paywall, and a purchase completes it', async ({ page }) => {
  const { api } = await openChatWith(page, { trackedRaces: TWO_RACES });
  await sendMessage(page, 'add pennine hill 10k');

  await page.getByRole('button', { name: 'Confirm' }).click();
  await page.getByRole('button', { name: /^Subscribe for/ }).click();

  await expect(page.getByRole('button', { name: 'Pennine Hill 10K, Added to your races' })).toBeVisible();
  await expect.poll(() => fetchRaceStatuses(api)).toMatchObject({ 'dev-hill-10k': 'interested' });
});

test('picking one of three races leads to its card', async ({ page }) => {
  await openChatWith(page);
  await sendMessage(page, 'add london');
  await expect(page.getByRole('button', { name: /^Pick / })).toHaveCount(3);

  await page.getByRole('button', { name: /^Pick London Marathon/ }).click();
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(page.getByRole('button', { name: 'London Marathon, Added to your races' })).toBeVisible();
});

test('a card that no longer applies cannot be confirmed', async ({ page }) => {
  await openChatWith(page);
  await sendMessage(page, 'add the spring half');
  await sendMessage(page, 'signed up for the spring half');

  await page.getByRole('button', { name: 'Confirm' }).last().click();

  await expect(page.getByRole('button', { name: 'Spring Half, Already on your list' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirm' })).toHaveCount(0);
});

test('a double tap on Confirm stores one number with the source chat', async ({ page }) => {
  const { api } = await openChatWith(page, { athlete: { sport: 'ride' }, numbers: buildRideNumbers() });
  await page.getByRole('button', { name: 'Try “My FTP is 260”' }).click();

  await page.getByRole('button', { name: 'Confirm' }).dblclick({ delay: 50 });

  await expect
    .poll(async () => (await fetchRecords(api, 'fitnessNumber')).filter(({ source }) => source === 'chat'))
    .toMatchObject([{ kind: 'power60m', value: 260 }]);
  await expect(page.getByRole('button', { name: '60 min power (FTP), Set to 260 W' })).toBeVisible();
});

test('Undo restores the number and opens its card again', async ({ page }) => {
  await openChatWith(page, { athlete: { unitSystem: 'imperial' } });
  await sendMessage(page, 'my threshold pace is 7:45');
  await page.getByRole('button', { name: 'Confirm' }).click();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByText('currently 8:03 /mi')).toBeVisible();
});

test('a long history opens at its end, renders a part of itself and follows new messages', async ({ page }) => {
  const records = Array.from({ length: 480 }, (_, index) =>
    buildMessageRecord(subHours(new Date(), 480 - index), { role: 'user', text: `Message ${index + 1}` }),
  );
  await openChatWith(page, { records });

  await expect(page.getByText('Message 480')).toBeInViewport();
  expect(await page.getByText(/^Message \d+$/).count()).toBeLessThan(60);

  await page.getByText('Message 478').hover();
  await page.mouse.wheel(0, -3000);
  await expect(page.getByText('Message 480')).not.toBeInViewport();
  await sendMessage(page, 'add the spring half');
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeInViewport({ ratio: 1 });
  await expect(getMessageField(page)).toHaveValue('');
});
