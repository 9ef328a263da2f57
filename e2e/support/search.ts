import type { Page } from '@playwright/test';

import { API_URL } from './addresses';

export const SEARCH_PATH_PATTERN = '/races/search?**';
export const SEARCH_URL_PATTERN = API_URL + SEARCH_PATH_PATTERN;

export function getRaceRows(page: Page) {
  return page.getByRole('button', { name: / of gain, / });
}

/** The spoken text of the rendered rows from top to bottom. A recycling list keeps them in another order in the page. */
export function readRaceRows(page: Page) {
  return getRaceRows(page).evaluateAll((rows) =>
    rows
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map((row) => row.getAttribute('aria-label')),
  );
}

/** Answers searches with the server's response as changed by `change`. */
export async function changeSearchResponses(page: Page, change) {
  await page.route(SEARCH_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: await change(await response.json(), new URL(route.request().url())) });
  });
}
