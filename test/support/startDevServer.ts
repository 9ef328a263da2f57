import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { getDevDatabaseUrl, replaceDatabaseName, runOnDatabaseServer } from '../../server/dev/localDatabase';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

/** Starts the dev server on a free port with a new database. `stop` ends it and drops the database. */
export async function startDevServer() {
  const databaseName = `startworthy_app_${randomUUID().slice(0, 8)}_test`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: '0', DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');

  const port = await new Promise((resolve, reject) => {
    createInterface(server.stdout).on('line', (line) => {
      const match = /Dev API on http:\/\/localhost:(\d+)/.exec(line);
      if (match) resolve(match[1]);
    });
    exit.then(([exitCode]) => reject(new Error(`The dev server exited with code ${exitCode}`)), reject);
  });

  async function stop() {
    server.kill();
    await exit;
    await runOnDatabaseServer(databaseUrl, (client) => client.query(`DROP DATABASE ${databaseName} WITH (FORCE)`));
  }
  return { apiBaseUrl: `http://127.0.0.1:${port}`, databaseUrl, stop };
}
