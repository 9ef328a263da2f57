import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { DATABASE_URL } from './addresses';

/** Runs a script of the server on the database of the test server, and returns its output. */
export async function runServerCommand(script: string, ...args: string[]) {
  const { stdout } = await promisify(execFile)('npm', ['run', script, '--prefix', 'server', '--', ...args], {
    env: { ...process.env, DATABASE_URL },
  });
  return stdout;
}
