import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { inRoot, ROOT } from './run.js';

const NOT_SOURCE = /^(\..*|node_modules|dist|ios|android|.*\.test\.tsx?|.*\.tsbuildinfo)$/;

export function sourceFiles(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !NOT_SOURCE.test(entry.name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? sourceFiles(path) : [path];
    });
}

/** Builds unless the output is there and was made from the same sources and settings. */
export async function buildWhenChanged({ name, folders, settings = '', output }, build) {
  const hash = createHash('sha256').update(settings);
  const files = [...folders, 'scripts'].flatMap((folder) => sourceFiles(inRoot(folder)));
  for (const file of [inRoot('package-lock.json'), ...files]) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  const fingerprint = hash.digest('hex');
  const stamp = inRoot('.cache', `${name}.built`);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint)
    return;

  rmSync(stamp, { force: true });
  await build();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, fingerprint);
}
