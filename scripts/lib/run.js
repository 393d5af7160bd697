import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const inRoot = (...parts) => join(ROOT, ...parts);

/** Progress goes to stderr, so that stdout holds only what the command itself prints. */
export const say = (text) => console.error(`> ${text}`);

export function succeeds(command, args, { env, ...options } = {}) {
  const { status } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    // npm and npx are batch files on Windows.
    shell: process.platform === 'win32',
    env: { ...process.env, ...env },
    ...options,
  });
  return status === 0;
}

export function run(command, args, options) {
  if (succeeds(command, args, options)) return;
  say(`Failed: ${command} ${args.join(' ')}`);
  process.exit(1);
}

/** Runs a tool that the workspace has installed. */
export const runTool = (args, options) => run('npx', ['--no', '--', ...args], options);

export const TO_STDERR = ['ignore', 2, 2];
