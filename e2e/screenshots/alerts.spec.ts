import { createEmail, seedAccount } from '../../test/support/seedAccount';
import { API_URL } from '../support/addresses';
import { importMatchingRaces, openAlerts, seedAccountWithAlert } from '../support/alerts';
import { openApp, openAppWith, setOffline } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { openSheet, pressSheetButton } from '../support/controls';
import { holdRequests } from '../support/network';
import { expect, test } from '../support/test';

test('the first alert', async ({ page }) => {
  await openAppWith(page);
  await openAlerts(page);
  await captureScreen(page, 'alerts-empty');

  await page.getByRole('button', { name: 'Create an alert' }).click();
  await page.getByRole('combobox', { name: 'Distance' }).selectOption('ultra');
  for (const month of ['Apr', 'May', 'Jun']) await page.getByRole('checkbox', { name: month }).click();
  await captureScreen(page, 'alert-sheet');

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Set alert' }).click();
  await captureScreen(page, 'alert-sheet-offline');

  await setOffline(page, false);
  await page.evaluate(() => (window.startworthyDev.isPushDenied = true));
  await page.getByRole('button', { name: 'Set alert' }).click();
  await expect(page.getByText('Alerts show in the app only')).toBeVisible();
  await captureScreen(page, 'alerts-without-push');
});

test('alerts at the free limit', async ({ page }) => {
  const { email } = await seedAccountWithAlert();
  await importMatchingRaces(email, 6);
  await openApp(page, email);
  await openAlerts(page);
  await captureScreen(page, 'alerts-paused');
});

test('alerts with Season', async ({ page }) => {
  await openApp(page, createEmail('season'));
  await openAlerts(page);
  await captureScreen(page, 'alerts-matches');

  await page.getByRole('radio', { name: /^Your alerts/ }).click();
  await page.getByRole('switch').last().click();
  await expect(page.getByRole('button', { name: /^Edit .*/ }).last()).toContainText('Off');
  await setOffline(page, true);
  await captureScreen(page, 'alerts-offline');
});

test('an alert without matches, edited and deleted', async ({ page }) => {
  const { email } = await seedAccountWithAlert();
  await openApp(page, email);
  await openAlerts(page);
  await page.getByRole('radio', { name: /^Matches/ }).click();
  await captureScreen(page, 'alerts-no-matches');

  await page.getByRole('radio', { name: /^Your alerts/ }).click();
  await openSheet(page, 'Edit Road half marathons');
  await captureScreen(page, 'alert-sheet-edit');

  await pressSheetButton(page, 'Delete alert');
  await captureScreen(page, 'alert-delete');
});

test('alerts that are loading', async ({ page }) => {
  const { email } = await seedAccount(API_URL);
  await page.route(`${API_URL}/alerts*`, (route) => route.abort());
  await openApp(page, email);
  await holdRequests(page, '/alerts*');
  await openAlerts(page);
  await expect(page.getByRole('progressbar', { name: 'Loading your alerts' })).toBeVisible();
  await captureScreen(page, 'alerts-loading');
});

test('alerts that fail to load', async ({ page }) => {
  const { email } = await seedAccount(API_URL);
  await page.route(`${API_URL}/alerts*`, (route) => route.abort());
  await openApp(page, email);
  await openAlerts(page);
  await captureScreen(page, 'alerts-error');
});
