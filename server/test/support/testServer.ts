import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import supertest from 'supertest';
import { afterAll, afterEach, beforeEach } from 'vitest';

import { devReceiptVerifier } from '../../dev/devReceiptVerifier.js';
import { DEV_SIGN_IN_LIMITS } from '../../dev/devSignInLimits.js';
import { upsertAccount } from '../../src/account/accounts.js';
import { unboundPushSender } from '../../src/alerts/PushSender.js';
import { createSession } from '../../src/auth/sessions.js';
import { generateRandomCode } from '../../src/auth/signInCodes.js';
import { createApp } from '../../src/createApp.js';
import { closeDatabase, openDatabase } from '../../src/database/Database.js';
import { createLogger } from '../../src/runtime/createLogger.js';
import { createTestDatabase, emptyTables } from './testDatabase.js';

const INITIAL_TIME = '2027-01-11T12:00:00.000Z';

/**
 * Call once at the top level of a test file: `const server = await setUpTestServer()`. The file gets its own database.
 * Before each test the tables are emptied, unless `keepsRows` is set, and the clock returns to `INITIAL_TIME`.
 */
export async function setUpTestServer({ keepsRows = false, ...overrides } = {}) {
  const databaseUrl = await createTestDatabase();
  const logLines = [];
  const sentCodes = [];
  const httpServers = [];
  let now = new Date(INITIAL_TIME);

  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const database = openDatabase(databaseUrl, logger);
  const dependencies = {
    database,
    logger,
    getNow: () => now,
    mailer: { sendSignInCode: async (email, code) => void sentCodes.push({ email, code }) },
    generateCode: generateRandomCode,
    authSecret: 'test-secret',
    signInLimits: DEV_SIGN_IN_LIMITS,
    trustedProxyCount: 0,
    receiptVerifier: devReceiptVerifier,
    pushSender: unboundPushSender,
    ...overrides,
  };

  /** Starts another app on the same database and returns its URL. */
  async function startApp(appOverrides = {}) {
    const httpServer = createApp({ ...dependencies, ...appOverrides }).listen(0, '127.0.0.1');
    httpServers.push(httpServer);
    await once(httpServer, 'listening');
    return `http://127.0.0.1:${httpServer.address().port}`;
  }
  const url = await startApp();

  /** Opens a session, for a new account by default. `request` sends its token. */
  async function signIn(email = `${randomUUID()}@example.com`) {
    const accountId = await upsertAccount(database, email);
    const token = await createSession(database, accountId, now);
    return { accountId, email, token, request: createClient(url, token) };
  }

  beforeEach(async () => {
    now = new Date(INITIAL_TIME);
    if (!keepsRows) await emptyTables(database);
  });
  afterEach(() => {
    logLines.length = 0;
    sentCodes.length = 0;
  });
  afterAll(async () => {
    for (const httpServer of httpServers) httpServer.close().closeAllConnections();
    await closeDatabase(database);
  });

  const setNow = (timestamp) => void (now = new Date(timestamp));
  return {
    url,
    databaseUrl,
    database,
    dependencies,
    logLines,
    sentCodes,
    request: supertest(url),
    startApp,
    signIn,
    setNow,
  };
}

export function createClient(url, token) {
  return supertest.agent(url).auth(token, { type: 'bearer' });
}
