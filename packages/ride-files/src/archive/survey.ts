import type { FileHandle } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { asFault, RideFileError } from '../errors.ts';
import { enforce } from '../limits.ts';
import { isRide } from '../recording.ts';
import { readListings, type Listing } from './listings.ts';
import { entriesOf, type ZipEntry } from './zip.ts';

const LISTING_NAME = /(^|\/)activities\.csv$/i;
const FOLDER_OR_MAC_METADATA = /\/$|(^|\/)(__MACOSX\/|\._)/;
/** Below this size, an upload's expansion is harmless however great. */
const SMALL_UPLOAD_BYTES = 5e6;

/** What an upload's archives add up to so far. */
export interface Totals {
  uploadBytes: number;
  entries: number;
  unpackedBytes: number;
  listingBytes: number;
}

/** What must be known of an archive before its first ride is read. */
export interface Survey {
  fileCount: number;
  /** By the file's path in lower case. */
  listings: Map<string, Listing>;
  /** Strava's planned routes, which a rider does not expect among their rides. */
  routeFolders: string[];
  faults: { name: string; fault: RideFileError }[];
}

export const isFile = ({ path }: ZipEntry): boolean => !FOLDER_OR_MAC_METADATA.test(path);

const enteredByHand = new RideFileError(
  'no-activity',
  'This ride was entered by hand, so the export has no file of it. Link Strava to get it.',
);

async function addListings(survey: Survey, entry: ZipEntry): Promise<void> {
  const folder = entry.path.replace(LISTING_NAME, '$1').toLowerCase();
  const listings = await readListings(await buffer(entry.content()));
  if (listings.length > 0) survey.routeFolders.push(`${folder}routes/`);
  for (const listing of listings) {
    if (listing.path) survey.listings.set(folder + listing.path.toLowerCase(), listing);
    else if (isRide(listing.sport)) {
      survey.faults.push({ name: listing.name ?? entry.path, fault: enteredByHand });
    }
  }
}

/** Reads an archive's directory, and refuses it there if it is past a limit. */
export async function surveyArchive(file: FileHandle, totals: Totals): Promise<Survey> {
  const survey: Survey = { fileCount: 0, listings: new Map(), routeFolders: [], faults: [] };
  const countEntries = (count: number) => enforce('archiveEntries', (totals.entries += count));
  for await (const entry of entriesOf(file, countEntries)) {
    totals.unpackedBytes += entry.size;
    enforce('archiveBytes', totals.unpackedBytes);
    const packedBytes = Math.max(totals.uploadBytes, SMALL_UPLOAD_BYTES);
    enforce('archiveExpansion', totals.unpackedBytes / packedBytes);
    if (!isFile(entry)) continue;
    survey.fileCount++;
    if (!LISTING_NAME.test(entry.path)) continue;
    try {
      enforce('listingBytes', (totals.listingBytes += entry.size));
      await addListings(survey, entry);
    } catch (error) {
      survey.faults.push({ name: entry.path, fault: asFault(error) });
    }
  }
  return survey;
}
