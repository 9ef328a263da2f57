import { getDateInDays } from '../../test/support/seedAccount';
import { openAppWith, openTab, setOffline } from '../support/app';
import { failRequests } from '../support/network';
import {
  changeSearchResponses,
  getRaceRows,
  readRaceRows,
  SEARCH_PATH_PATTERN,
  SEARCH_URL_PATTERN,
} from '../support/search';
import { pressButton, pressSheetButton } from '../support/controls';
import { expect, test } from '../support/test';

const NO_HOME = { homeLat: undefined, homeLon: undefined, homeCity: undefined };

async function openSearch(page, seed = {}) {
  await openAppWith(page, seed);
  await openTab(page, 'Search');
  await expect(getRaceRows(page).first()).toBeVisible();
}

async function readNumbers(page, pattern) {
  return (await readRaceRows(page)).map((text) => Number(pattern.exec(text)?.[1] ?? 0));
}

function getRow(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name},`) });
}

test('lists the best fit first', async ({ page }) => {
  await openSearch(page);
  await page.getByRole('searchbox').fill('london');
  await expect(getRow(page, 'London Marathon')).toBeVisible();

  const scores = await readNumbers(page, /fit (\d+)/);

  expect([scores[0], scores.at(-1)]).toEqual([100, 67]);
  expect(scores).toEqual(scores.toSorted((first, second) => second - first));
});

test('lists the nearest race first when sorted by distance away', async ({ page }) => {
  await openSearch(page);

  await page.getByRole('radio', { name: 'Distance away' }).click();

  await expect(page.getByText(/nearest first/)).toBeVisible();
  const distances = await readNumbers(page, /(\d+) km away/);
  expect(distances).toEqual(distances.toSorted((first, second) => first - second));
});

test('lists today’s race first when sorted by date', async ({ page }) => {
  await openSearch(page);

  await page.getByRole('radio', { name: 'Date' }).click();

  await expect(page.getByText(/soonest first/)).toBeVisible();
  expect((await readRaceRows(page))[0]).toMatch(/^Race Day 10K,/);
});

test('finds a distant race from a misspelt name', async ({ page }) => {
  await openSearch(page);

  await page.getByRole('searchbox').pressSequentially('TOKYO maraton');

  await expect(getRow(page, 'Tokyo Marathon')).toBeVisible();
});

test('narrows to a distance band and a surface', async ({ page }) => {
  await openSearch(page);

  await pressButton(page, 'Distance');
  await page.getByRole('combobox', { name: 'Distance' }).selectOption('half');
  await page.getByRole('combobox', { name: 'Surface' }).selectOption('trail');
  await pressSheetButton(page, /^Show \d+ races?$/);

  await expect(getRow(page, 'Valley Skyline Trail Half')).toBeVisible();
  await expect(getRow(page, 'Spring Half')).toBeHidden();
});

test('searches the days picked on the calendar', async ({ page }) => {
  await openSearch(page);
  await pressButton(page, 'Dates');
  await pressSheetButton(page, 'Next month');
  await pressSheetButton(page, /day 20 /);
  await pressSheetButton(page, /day 10 /);

  const [request] = await Promise.all([page.waitForRequest(SEARCH_URL_PATTERN), pressSheetButton(page, 'Apply dates')]);

  const { dateFrom, dateTo } = Object.fromEntries(new URL(request.url()).searchParams);
  expect([dateFrom.slice(8), dateTo.slice(8), dateFrom > getDateInDays(0)]).toEqual(['10', '20', true]);
});

test('searches everywhere once the travel chip is removed', async ({ page }) => {
  await openSearch(page);

  await pressButton(page, 'Remove Within 300 km');

  await expect(page.getByText(/^2\d\d races/)).toBeVisible();
});

test('offers the other sport when only it has the race', async ({ page }) => {
  await openSearch(page);
  await page.getByRole('searchbox').fill('otztaler');

  await pressButton(page, 'Search rides instead');

  await expect(getRow(page, 'Ötztaler Radmarathon')).toBeVisible();
});

test('offers to remove the filter that emptied the list', async ({ page }) => {
  await openSearch(page);
  await page.getByRole('searchbox').fill('trafford 10k');
  await pressButton(page, 'Surface');
  await page.getByRole('combobox', { name: 'Surface' }).selectOption('gravel');
  await pressSheetButton(page, 'Show 0 races');

  await pressButton(page, 'Search without Gravel');

  await expect(getRow(page, 'Trafford 10K')).toBeVisible();
});

test('hides the distance sort and the travel limit without a home point', async ({ page }) => {
  await openSearch(page, { athlete: NO_HOME });

  await expect(page.getByRole('radio')).toHaveText(['Fit', 'Date']);
  await expect(page.getByRole('button', { name: /Within|Anywhere/ })).toHaveCount(0);
});

test('sorts by date and says why while numbers are missing', async ({ page }) => {
  await openSearch(page, { numbers: [] });

  await expect(page.getByText(/by date until you add numbers/)).toBeVisible();
});

test('shows the state of a tracked race in its row', async ({ page }) => {
  await openSearch(page, { trackedRaces: [{ name: 'Spring Half', status: 'registered' }] });

  await page.getByRole('searchbox').fill('spring half');

  await expect(getRow(page, 'Spring Half')).toContainText('Registered');
});

test('ignores a response that arrives after a newer one', async ({ page }) => {
  await openSearch(page);
  let releaseResponse;
  const release = new Promise((resolve) => (releaseResponse = resolve));
  await changeSearchResponses(page, async (body, url) => {
    if (url.searchParams.get('query') === 'berlin') await release;
    return body;
  });
  await Promise.all([page.waitForRequest(/query=berlin/), page.getByRole('searchbox').fill('berlin')]);
  await page.getByRole('searchbox').fill('tokyo');
  await expect(getRow(page, 'Tokyo Marathon')).toBeVisible();

  releaseResponse();

  await page.waitForTimeout(500);
  await expect(getRaceRows(page)).toHaveText([/Tokyo Marathon/]);
});

test('keeps the last results through an offline cold start', async ({ page }) => {
  await openSearch(page);
  const [firstRow] = await readRaceRows(page);
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('searchCache')));

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByText('Search needs a connection')).toBeVisible();
  await expect(page.getByRole('button', { name: firstRow })).toBeVisible();
});

test('searches again on retry after a server error', async ({ page }) => {
  await openAppWith(page);
  await failRequests(page, SEARCH_PATH_PATTERN);
  await openTab(page, 'Search');
  await expect(page.getByText('Search isn’t working')).toBeVisible();
  await page.unroute(SEARCH_URL_PATTERN);

  await pressButton(page, 'Try again');

  await expect(getRaceRows(page).first()).toBeVisible();
});
