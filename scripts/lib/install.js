import { statSync } from 'node:fs';
import { inRoot, ROOT, run, say, TO_STDERR } from './run.js';

const changedAt = (path) => statSync(inRoot(path), { throwIfNoEntry: false })?.mtimeMs ?? 0;

export function ensureInstalled() {
  // npm writes this file last, so an install that was cut off does not count.
  const installedAt = changedAt('node_modules/.package-lock.json');
  if (installedAt > 0 && installedAt >= changedAt('package-lock.json')) return;

  say('Installing dependencies');
  const command = installedAt > 0 ? ['install', '--no-save'] : ['ci'];
  const here = ['--global=false', '--prefix', ROOT];
  run('npm', [...command, ...here, '--include=dev', '--no-audit', '--no-fund'], {
    stdio: TO_STDERR,
  });
}
