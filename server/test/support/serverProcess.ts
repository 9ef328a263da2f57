import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const STARTUP_TIMEOUT_MS = 50_000;

export const PRODUCTION_ENVIRONMENT = {
  PORT: '0',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'Startworthy <hello@example.com>',
  AUTH_SECRET: 'a-test-secret-of-at-least-32-characters',
  TRUSTED_PROXY_COUNT: '0',
};

/** Runs an entry point in a process of its own, which is killed after the test. */
export function spawnEntry(entryPath, environment, args = []) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath, ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);

  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });
  return { child, exitCode, getOutput: () => output };
}

async function startEntry(entryPath, environment, portPattern) {
  const entry = spawnEntry(entryPath, environment);
  const port = await vi.waitFor(
    () => {
      const match = portPattern.exec(entry.getOutput());
      if (!match) throw new Error(`${entryPath} is not listening. Output:\n${entry.getOutput()}`);
      return match[1];
    },
    { timeout: STARTUP_TIMEOUT_MS },
  );
  return { ...entry, url: `http://127.0.0.1:${port}` };
}

export function startProductionServer(environment) {
  return startEntry('src/main.ts', { ...PRODUCTION_ENVIRONMENT, ...environment }, /"port":(\d+)/);
}

export function startDevServer(databaseUrl) {
  return startEntry('dev/main.ts', { PORT: '0', DATABASE_URL: databaseUrl }, /localhost:(\d+)/);
}
