import { buildRideNumbers } from '../../test/support/seedAccount';
import { getVisibleText, openAppWith, openRace, setOffline } from '../support/app';
import { pressButton, pressSheetButton } from '../support/controls';
import { expect, test } from '../support/test';

test('acceptance check 2: a flat 10 km at 5:00 pace is predicted at 49:27, ±3%, limited by distance', async ({
  page,
}) => {
  await openAppWith(page);

  await openRace(page, 'Canal Flat 10K');

  await expect(getVisibleText(page, 'Middle 49:27')).toBeVisible();
  await expect(getVisibleText(page, '47:58 – 50:56')).toBeVisible();
  await expect(getVisibleText(page, '±3%')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Distance', exact: true })).toBeVisible();
});

test('acceptance check 3: 600 m of gain adds 6:00 and makes climbing the limiter', async ({ page }) => {
  await openAppWith(page);

  await openRace(page, 'Pennine Hill 10K');

  await expect(getVisibleText(page, 'Middle 55:27')).toBeVisible();
  await expect(getVisibleText(page, '+6:00')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Climbing' })).toBeVisible();
});

test('moves the prediction when the pace is edited in place', async ({ page }) => {
  await openAppWith(page);
  await openRace(page, 'Canal Flat 10K');

  await pressButton(page, /^Flat time/);
  await page.getByRole('textbox', { name: 'Threshold pace' }).fill('4:00');
  await pressSheetButton(page, 'Save');

  await expect(getVisibleText(page, 'Middle 39:02')).toBeVisible();
});

test('moves a ride’s prediction when the mass is edited in place', async ({ page }) => {
  await openAppWith(page, { athlete: { sport: 'ride' }, numbers: buildRideNumbers() });
  await openRace(page, 'Dark Peak Gravel 90');

  await pressButton(page, /^Body mass/);
  await page.getByRole('textbox', { name: 'Body mass' }).fill('62,5');
  await pressSheetButton(page, 'Save');

  await expect(getVisibleText(page, 'Middle 2:47:01')).toBeVisible();
});

test('only tracks the race when Track is tapped twice', async ({ page }) => {
  await openAppWith(page);
  await openRace(page, 'Canal Flat 10K');

  await page.getByRole('button', { name: 'Track', exact: true }).dblclick({ delay: 50 });

  await expect(page.getByRole('button', { name: 'Register', exact: true })).toBeEnabled();
});

test('drops a tracked race from the menu', async ({ page }) => {
  await openAppWith(page, { trackedRaces: [{ name: 'Canal Flat 10K' }] });
  await openRace(page, 'Canal Flat 10K');

  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Drop');

  await expect(page.getByRole('button', { name: 'Track', exact: true })).toBeVisible();
});

test('opens the organiser’s site', async ({ page }) => {
  await openAppWith(page);
  await openRace(page, 'London Marathon');
  await page.context().route('https://**', (route) => route.fulfill({ body: 'The organiser' }));

  const [sitePage] = await Promise.all([page.waitForEvent('popup'), pressButton(page, /^Organiser’s site/)]);

  await expect(sitePage).toHaveURL(/^https:\/\/.*londonmarathon/);
});

test('opens a tracked race from an offline cold start', async ({ page }) => {
  await openAppWith(page, { trackedRaces: [{ name: 'Canal Flat 10K' }] });
  await openRace(page, 'Canal Flat 10K');

  await setOffline(page, true);
  await page.reload();

  await expect(getVisibleText(page, 'Middle 49:27')).toBeVisible();
});
