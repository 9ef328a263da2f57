import { request } from '@playwright/test';

import { APP_URL } from './addresses';

/** Metro builds on the first request, which would otherwise count against the first test's timeout. */
export default async function buildBundle() {
  const client = await request.newContext({ baseURL: APP_URL, timeout: 600_000, failOnStatusCode: true });
  const html = await (await client.get('/')).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath === undefined) throw new Error(`No script in the page at ${APP_URL}`);
  await client.get(bundlePath.replaceAll('&amp;', '&'));
  await client.dispose();
}
