import { buildRideNumbers, buildRunNumbers, createEmail } from '../../test/support/seedAccount';
import { openApp, openAppWith, openRace, setOffline } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { holdRequests } from '../support/network';
import { expect, test } from '../support/test';

test('a race and its actions', async ({ page }) => {
  await openApp(page, createEmail('runner'));
  await openRace(page, 'Sheffield Half Marathon');
  await captureScreen(page, 'race');

  await page.getByRole('button', { name: 'Back' }).click();
  await openRace(page, 'Manchester Marathon');
  await captureScreen(page, 'race-goal');

  await page.getByRole('button', { name: 'More actions' }).click();
  await captureScreen(page, 'race-menu');
});

test('hard courses', async ({ page }) => {
  const numbers = [...buildRunNumbers(), ...buildRideNumbers()];
  await openAppWith(page, { numbers, athlete: { unitSystem: 'imperial' } });
  await openRace(page, 'North Downs Way 50');
  await captureScreen(page, 'race-cutoff');

  for (const [raceId, name] of [
    ['dev-long-name', 'race-long-name'],
    ['dev-gravel-ride', 'race-ride'],
    ['dev-cancelled', 'race-cancelled'],
  ]) {
    await page.goto(`/race/${raceId}`);
    await expect(page.getByText('Your limiter')).toBeVisible();
    await captureScreen(page, name);
  }
});

test('no numbers, with a surveyed route', async ({ page }) => {
  await openAppWith(page, { numbers: [] });
  await openRace(page, 'Valley Skyline Trail Half');
  await captureScreen(page, 'race-no-numbers');
});

test('unavailable', async ({ page }) => {
  await openAppWith(page);
  await page.goto('/race/unknown');
  await expect(page.getByText('We can’t find this race')).toBeVisible();
  await captureScreen(page, 'race-not-found');

  await holdRequests(page, '/races/unknown');
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'race-loading');

  await setOffline(page, true);
  await page.reload();
  await expect(page.getByText('This race needs a connection')).toBeVisible();
  await captureScreen(page, 'race-offline');
});
