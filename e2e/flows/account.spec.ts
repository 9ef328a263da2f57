import { createEmail } from '../../test/support/seedAccount';
import { listAccountKeys, openSettings, readSharedFile } from '../support/account';
import { API_URL } from '../support/addresses';
import { getVisibleText, openApp, openAppWith, openTab, setOffline, signIn } from '../support/app';
import { pressButton, pressSheetButton } from '../support/controls';
import { failRequests } from '../support/network';
import { expect, test as baseTest } from '../support/test';

const test = baseTest.extend({
  secondPhone: async ({ browser }, use) => {
    const page = await browser.newPage();
    await use(page);
    await page.close();
  },
});

async function exportData(page) {
  await openTab(page, 'Profile');
  return JSON.parse((await readSharedFile(page, /^Export everything/)).contents);
}

async function switchToMiles(page) {
  await openSettings(page);
  await page.getByRole('radio', { name: 'Miles' }).click();
}

async function confirmSignOut(page) {
  await pressButton(page, 'Sign out');
  await pressSheetButton(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Sign in with email' })).toBeVisible();
}

async function confirmDeletion(page) {
  await openTab(page, 'Profile');
  await pressButton(page, /^Delete account/);
  await pressSheetButton(page, 'Delete');
}

test.describe('backup', () => {
  test('a second phone goes to Home with everything restored', async ({ page, secondPhone }) => {
    const email = createEmail('season');
    await openApp(page, email);
    await switchToMiles(page);
    await pressButton(page, 'Back');
    await pressButton(page, /^Back up now/);
    await expect(page.getByText('Everything is backed up')).toBeVisible();
    const original = await exportData(page);

    await openApp(secondPhone, email);
    await expect(secondPhone.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
    const restored = await exportData(secondPhone);

    expect(restored.athlete.unitSystem).toBe('imperial');
    for (const type of ['fitnessNumbers', 'trackedRaces', 'results', 'readinessPoints', 'chatMessages', 'planBlocks']) {
      expect(new Set(restored[type].map(({ id }) => id)), type).toEqual(new Set(original[type].map(({ id }) => id)));
    }
  });

  test('an offline change is shown as waiting until the connection returns', async ({ page }) => {
    await openAppWith(page);
    await setOffline(page, true);
    await switchToMiles(page);
    await pressButton(page, 'Back');
    await expect(page.getByText('1 change waiting for a connection')).toBeVisible();
    await setOffline(page, false);

    await expect(page.getByText('Everything is backed up')).toBeVisible();
  });

  test('a failed backup is shown', async ({ page }) => {
    await openAppWith(page);
    await failRequests(page, '/sync', 503, 'service_unavailable');
    await switchToMiles(page);
    await pressButton(page, 'Back');

    await expect(page.getByText('Couldn’t back up 1 change')).toBeVisible();
  });
});

test.describe('signing out', () => {
  test('removes the account’s data from the phone', async ({ page }) => {
    await openApp(page, createEmail('runner'));
    await openSettings(page);
    await confirmSignOut(page);

    await expect.poll(() => listAccountKeys(page)).toEqual([]);
  });

  test('offline says that a change was not sent, and keeps it for the next sign-in', async ({ page }) => {
    const { email } = await openAppWith(page);
    await setOffline(page, true);
    await switchToMiles(page);
    await confirmSignOut(page);
    await expect(page.getByText('Some changes aren’t backed up')).toBeVisible();
    await setOffline(page, false);
    await openApp(page, email);

    expect((await exportData(page)).athlete.unitSystem).toBe('imperial');
  });

  test('shows a second account nothing of the data that the first left on the phone', async ({ page }) => {
    await openApp(page, createEmail('season'));
    await setOffline(page, true);
    await switchToMiles(page);
    await confirmSignOut(page);
    await setOffline(page, false);
    await openAppWith(page, { numbers: [] });
    const { formatVersion, exportedAt, athlete, ...lists } = await exportData(page);

    expect(athlete).toMatchObject({ unitSystem: 'metric', tier: 'free' });
    expect(Object.values(lists).flat()).toEqual([]);
  });

  test('by the server returns to Welcome once and says why', async ({ page }) => {
    await openAppWith(page);
    const headers = { Authorization: `Bearer ${await page.evaluate(() => localStorage.getItem('dev.token'))}` };
    await page.request.post(`${API_URL}/auth/sign-out`, { headers });
    await page.reload();

    await expect(page.getByText('You’ve been signed out')).toHaveCount(1);
  });
});

test.describe('deleting the account', () => {
  test('signs out and clears this phone and a second one', async ({ page, secondPhone }) => {
    const { email } = await openAppWith(page, { trackedRaces: [{ name: 'Spring Half' }] });
    await openApp(secondPhone, email);
    await confirmDeletion(page);
    await expect(page.getByText('Your account has been deleted')).toBeVisible();
    await secondPhone.reload();

    await expect(secondPhone.getByText('Your account has been deleted')).toBeVisible();
    await expect.poll(() => listAccountKeys(page)).toEqual([]);
    await expect.poll(() => listAccountKeys(secondPhone)).toEqual([]);
  });

  test('lets the address start again as a new athlete', async ({ page }) => {
    const { email } = await openAppWith(page);
    await confirmDeletion(page);
    await expect(page.getByText('Your account has been deleted')).toBeVisible();
    await signIn(page, email);

    await expect(page).toHaveURL('/onboarding');
  });

  test('offline says so and removes nothing', async ({ page }) => {
    await openAppWith(page);
    await setOffline(page, true);
    await confirmDeletion(page);
    await expect(getVisibleText(page, 'No connection')).toBeVisible();
    await pressSheetButton(page, 'Cancel');

    expect((await exportData(page)).fitnessNumbers).toHaveLength(6);
  });

  test('can be tried again after a server failure', async ({ page }) => {
    await openAppWith(page);
    const acceptRequests = await failRequests(page, '/account', 500, 'internal_error');
    await confirmDeletion(page);
    await expect(getVisibleText(page, 'Something went wrong on our side')).toBeVisible();
    await acceptRequests();
    await pressSheetButton(page, 'Delete');

    await expect(page.getByText('Your account has been deleted')).toBeVisible();
  });
});
