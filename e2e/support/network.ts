import type { Page } from '@playwright/test';

import { API_URL } from './addresses';

/** Answers requests for `pathPattern` with an API error until the returned function is called. */
export async function failRequests(page: Page, pathPattern: string, status = 500, code = 'internal_error') {
  await page.route(API_URL + pathPattern, (route) => route.fulfill({ status, json: { code, message: code } }));
  return () => page.unroute(API_URL + pathPattern);
}

/** Leaves matching requests unanswered and turns off the app's timeout, so that a loading state stays. */
export async function holdRequests(page: Page, pathPattern: string) {
  await page.route(API_URL + pathPattern, () => undefined);
  await page.addInitScript(ignoreRequestTimeouts);
  await page.evaluate(ignoreRequestTimeouts);
}

function ignoreRequestTimeouts() {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { configurable: true, set: () => undefined });
}
