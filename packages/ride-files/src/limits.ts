import { RideFileError } from './errors.ts';

const MB = 1e6;
const GB = 1e9;

/** Each is set well above what riders really bring; docs/importing.md gives the reasons. */
export const LIMITS = {
  uploadBytes: 20 * GB,
  fileBytes: 100 * MB,
  samples: 500_000,
  activities: 1000,
  xmlDepth: 32,
  xmlValueBytes: MB,
  archiveEntries: 250_000,
  archiveBytes: 100 * GB,
  archiveExpansion: 200,
  archiveNesting: 3,
  listingBytes: 50 * MB,
  listingRows: 100_000,
};
export type Limit = keyof typeof LIMITS;

const count = (limit: Limit): string => LIMITS[limit].toLocaleString('en');

const WORDING: Record<Limit, string> = {
  uploadBytes: `An upload may be ${LIMITS.uploadBytes / GB} GB at most.`,
  fileBytes: `A ride file may be ${LIMITS.fileBytes / MB} MB at most, once unpacked.`,
  samples: `A ride file may hold ${count('samples')} samples at most.`,
  activities: `A ride file may hold ${count('activities')} activities or tracks at most.`,
  xmlDepth: `XML may be nested ${LIMITS.xmlDepth} levels deep at most.`,
  xmlValueBytes: 'One XML tag or value may be 1 MB at most.',
  archiveEntries: `An archive may hold ${count('archiveEntries')} entries at most.`,
  archiveBytes: `An archive may unpack to ${LIMITS.archiveBytes / GB} GB at most.`,
  archiveExpansion: `An archive may unpack to ${LIMITS.archiveExpansion} times its size at most.`,
  archiveNesting: `Archives may be nested ${LIMITS.archiveNesting} deep at most.`,
  listingBytes: `activities.csv may be ${LIMITS.listingBytes / MB} MB at most.`,
  listingRows: `activities.csv may have ${count('listingRows')} rows at most.`,
};

export const overLimit = (limit: Limit): RideFileError =>
  new RideFileError('over-limit', WORDING[limit]);

export function enforce(limit: Limit, amount: number): void {
  if (amount > LIMITS[limit]) throw overLimit(limit);
}
