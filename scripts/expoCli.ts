import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Runs the Expo CLI offline. On failure, the error's message contains its stderr. */
export function runExpo(args: string[], projectDirectory: string, variables: Record<string, string> = {}): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...variables },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Creates a directory that is removed when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'startworthy-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
