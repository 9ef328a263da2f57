import { importMatchingRaces, openAlerts, seedAccountWithAlert } from '../support/alerts';
import { getVisibleText, openApp, openAppWith, openRace, openTab, setOffline } from '../support/app';
import { expect, test } from '../support/test';

async function fetchAlerts(api) {
  return (await api.get('/alerts')).data;
}

test('acceptance check 8: the sixth match of a month is paused, and Season releases it', async ({ page }) => {
  const { email, api } = await seedAccountWithAlert();
  await importMatchingRaces(email, 5);
  await openApp(page, email);
  await openTab(page, 'Profile');
  await expect(getVisibleText(page, '5 of 5 used this month')).toBeVisible();

  const [raceId] = await importMatchingRaces(email, 1);
  await openAlerts(page);

  await expect(page.getByRole('button', { name: /^Riverside Half, fit \d+.*Paused$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Sent today$/ })).toHaveCount(5);
  const { matches, usage } = await fetchAlerts(api);
  expect(matches.filter(({ sentAt }) => sentAt === undefined)).toMatchObject([{ race: { id: raceId } }]);
  expect(usage).toEqual({ sentCount: 5, monthlyLimit: 5 });

  await page.getByRole('button', { name: 'Get unlimited alerts' }).click();
  await page.getByRole('button', { name: /^Subscribe for/ }).click();
  await expect(page.getByRole('button', { name: /Sent today$/ })).toHaveCount(6);
});

test('a push refreshes the matches and opens its race', async ({ page }) => {
  const { email } = await seedAccountWithAlert();
  await openApp(page, email);
  await openAlerts(page);
  await expect(page.getByRole('radio', { name: 'Matches (0)' })).toBeVisible();
  const [raceId] = await importMatchingRaces(email, 1);

  await page.evaluate((message) => window.startworthyDev.deliverPush(message), { raceId, title: 'A new race matches' });
  await page.getByRole('button', { name: 'View' }).click();

  await expect(page.getByRole('heading', { name: 'Riverside Half', level: 1 })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('radio', { name: 'Matches (1)' })).toBeVisible();
});

test('an alert for similar races is prefilled, and setting it twice gives one', async ({ page }) => {
  const { api } = await openAppWith(page);
  await openRace(page, 'Spring Half');

  for (let attempt = 0; attempt < 2; attempt += 1) {
    await page.getByRole('button', { name: 'Set alert for similar races' }).click();
    await page.getByRole('button', { name: 'Set alert', exact: true }).click();
    await expect(page.getByRole('heading', { name: 'New alert' })).toBeHidden();
  }

  expect((await fetchAlerts(api)).alerts).toMatchObject([
    { sport: 'run', filter: { distanceBand: 'half', surface: 'road', maxTravelKm: 300, months: [] } },
  ]);
});

test('offline, the form is kept and can be saved later', async ({ page }) => {
  await openAppWith(page);
  await openTab(page, 'Search');
  await page.getByRole('button', { name: 'Alert me about races like these' }).click();
  await page.getByRole('combobox', { name: 'Surface' }).selectOption('trail');
  await page.getByRole('checkbox', { name: 'Oct' }).click();

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Set alert' }).click();
  await expect(page.getByRole('alert')).toContainText('No connection');
  await setOffline(page, false);
  await page.getByRole('button', { name: 'Set alert' }).click();

  await page.getByRole('button', { name: 'View' }).click();
  await expect(page.getByRole('button', { name: 'Edit Trail runs, Within 300 km · Oct' })).toBeVisible();
});

test('the 51st alert is refused and its form is kept', async ({ page }) => {
  const { email, api, home } = await seedAccountWithAlert();
  for (let maxTravelKm = 1; maxTravelKm < 50; maxTravelKm += 1) {
    await api.post('/alerts', { sport: 'ride', ...home, filter: { maxTravelKm, months: [] } });
  }
  await openApp(page, email);
  await openAlerts(page);

  await page.getByRole('button', { name: 'New alert' }).click();
  await page.getByRole('checkbox', { name: 'Oct' }).click();
  await page.getByRole('button', { name: 'Set alert' }).click();

  await expect(page.getByRole('alert')).toContainText('You have 50 alerts');
  await expect(page.getByRole('checkbox', { name: 'Oct' })).toBeChecked();
});

test('a switch that fails offline returns to its state', async ({ page }) => {
  const { email } = await seedAccountWithAlert();
  await openApp(page, email);
  await openAlerts(page);
  await setOffline(page, true);

  await page.getByRole('switch', { name: 'Road half marathons' }).click();

  await expect(getVisibleText(page, 'Changing an alert needs a connection').first()).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Road half marathons' })).toBeChecked();
});
