import type { Page } from '@playwright/test';

/** Answers matching requests with an error of the API's shape. */
export async function failRequests(page: Page, urlPattern: string, status = 500, code = 'internal_error') {
  const headers = { 'access-control-allow-origin': '*' };
  await page.route(urlPattern, (route) => route.fulfill({ status, headers, json: { code, message: code } }));
}

/** Leaves matching requests unanswered and turns off the app's timeout, so that a loading state stays. */
export async function holdRequests(page: Page, urlPattern: string) {
  await page.route(urlPattern, () => undefined);
  await page.addInitScript(ignoreRequestTimeouts);
  await page.evaluate(ignoreRequestTimeouts);
}

function ignoreRequestTimeouts() {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { configurable: true, set: () => undefined });
}
