import { startDevServer } from './startDevServer';

/** Starts the server that the tests reach at `TEST_API_URL`, unless that variable already names a dev server. */
export default async function setUpServer() {
  if (process.env.TEST_API_URL) return;

  globalThis.devServer = await startDevServer();
  process.env.TEST_API_URL = globalThis.devServer.apiBaseUrl;
}
