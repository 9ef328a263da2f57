import { createEmail } from '../../test/support/seedAccount';
import { openApp, openAppWith, openTab, setOffline } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { failRequests, holdRequests } from '../support/network';
import { changeSearchResponses, getRaceRows, SEARCH_PATH_PATTERN } from '../support/search';
import { expect, test } from '../support/test';

test('results and filters', async ({ page }) => {
  await openApp(page, createEmail('runner'));
  await openTab(page, 'Search');
  await expect(getRaceRows(page).first()).toBeVisible();
  await captureScreen(page, 'search-results');

  await page.getByRole('button', { name: 'Distance', exact: true }).click();
  await page.getByRole('combobox', { name: 'Distance' }).selectOption('ultra');
  await expect(page.getByRole('button', { name: /^Show \d+ races/ })).toBeVisible();
  await captureScreen(page, 'search-filters');
  await page.getByRole('button', { name: /^Show / }).click();
  await captureScreen(page, 'search-warnings');

  await page.getByRole('button', { name: 'Dates' }).click();
  await page.getByRole('radio', { name: '3 months' }).click();
  await captureScreen(page, 'search-dates');
  await page.getByRole('button', { name: 'Apply dates' }).click();

  await page.getByRole('searchbox').fill('trafford');
  await expect(page.getByRole('button', { name: 'Search without Ultra' })).toBeVisible();
  await captureScreen(page, 'search-empty');
});

test('offline', async ({ page }) => {
  await openAppWith(page, { athlete: { unitSystem: 'imperial' } });
  await setOffline(page, true);
  await openTab(page, 'Search');
  await captureScreen(page, 'search-offline-empty');

  await setOffline(page, false);
  await expect(getRaceRows(page).first()).toBeVisible();
  await setOffline(page, true);
  await captureScreen(page, 'search-offline');
});

test('no numbers and no home', async ({ page }) => {
  await openAppWith(page, { numbers: [], athlete: { homeLat: undefined, homeLon: undefined, homeCity: undefined } });
  await openTab(page, 'Search');
  await expect(getRaceRows(page).first()).toBeVisible();
  await captureScreen(page, 'search-no-numbers');
});

test('error and truncated', async ({ page }) => {
  await openAppWith(page);
  await failRequests(page, SEARCH_PATH_PATTERN);
  await openTab(page, 'Search');
  await expect(page.getByText('Search isn’t working')).toBeVisible();
  await captureScreen(page, 'search-error');

  await changeSearchResponses(page, (body) => ({ ...body, isTruncated: true }));
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(getRaceRows(page).first()).toBeVisible();
  await captureScreen(page, 'search-truncated');
});

test('loading', async ({ page }) => {
  await openAppWith(page);
  await holdRequests(page, SEARCH_PATH_PATTERN);
  await openTab(page, 'Search');
  await captureScreen(page, 'search-loading');
});
