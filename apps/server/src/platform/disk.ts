import { statfsSync } from 'node:fs';

/** Room for the embedded database to finish what it has begun, and to recover. */
const RESERVE_BYTES = 100 * 2 ** 20;

export function isDiskFull(folder: string): boolean {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize < RESERVE_BYTES;
}
