import { createHash } from 'node:crypto';

/** An evenly spread 32-bit number that is the same for the same text. */
export const hashOf = (text: string): number =>
  createHash('sha256').update(text).digest().readUInt32BE();
