import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CsvError, parse } from 'csv-parse';
import { damaged } from '../errors.ts';
import { enforce } from '../limits.ts';
import { oneLine, type Sport } from '../recording.ts';
import { sportOfLabel } from '../sportLabels.ts';

/** What a Strava export's activities.csv says of one activity. */
export interface Listing {
  /** Its file, from the export's own folder; empty for an activity that was entered by hand. */
  path: string;
  name: string | null;
  sport: Sport;
  bike: string | null;
  distanceM: number | null;
  climbM: number | null;
}

/*
 * Strava translates the headings and has added columns over the years, so the file column is found
 * by its content and the others by their place.
 */
const COLUMN = { name: 2, type: 3, displayDistance: 6 };
const FROM_FILE_COLUMN = { gear: -1, distanceM: 5, climbM: 8 };
const ACTIVITY_PATH = /^activities\/[^/\s]+\.(fit|gpx|tcx)(\.gz)?$/i;

/** Strava writes commas; a spreadsheet that saves the file again may not. */
const DELIMITERS = [',', ';', '\t'];
const COLUMNS_KEPT = 32;
const SLICE_BYTES = 64 * 1024;

/** Ten years' list takes a second to parse, so other work gets its turn between slices. */
async function* slicesOf(csv: Buffer): AsyncGenerator<Buffer> {
  for (let at = 0; at < csv.length; at += SLICE_BYTES) {
    yield await setImmediate(csv.subarray(at, at + SLICE_BYTES));
  }
}

async function rowsOf(csv: Buffer, delimiter: string): Promise<string[][]> {
  const parser = parse({
    delimiter,
    bom: true,
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    record_delimiter: ['\r\n', '\n', '\r'],
  });
  const rows: string[][] = [];
  try {
    for await (const row of Readable.from(slicesOf(csv)).pipe(parser) as AsyncIterable<string[]>) {
      enforce('listingRows', rows.push(row.slice(0, COLUMNS_KEPT).map((cell) => cell.trim())));
    }
    return rows;
  } catch (error) {
    if (error instanceof CsvError) return [];
    throw error;
  }
}

const isPath = (cell: string): boolean => ACTIVITY_PATH.test(cell);
const isActivity = (row: string[]): boolean =>
  /^\d[\d.,E+]*$/.test(row[0]) && /\p{L}/u.test(row[COLUMN.type] ?? '');

/** A total in any other form is left for the ride's own samples to give. */
const metresOf = (cell = ''): number | null => (cell && Number(cell) >= 0 ? Number(cell) : null);

function listingsOf(table: string[][]): Listing[] | null {
  const rows = table.filter(isActivity);
  const file = rows.find((row) => row.some(isPath))?.findIndex(isPath) ?? 0;
  if (file <= COLUMN.type) return null;
  // The distance comes twice: first in the rider's units, then in metres among the raw figures.
  const headings = table[table.indexOf(rows[0]) - 1] ?? [];
  const metresHeading = headings[file + FROM_FILE_COLUMN.distanceM];
  const hasRawFigures = !!metresHeading && metresHeading === headings[COLUMN.displayDistance];
  const hasGear = file + FROM_FILE_COLUMN.gear > COLUMN.type;
  return rows.map((row) => ({
    path: row[file] ?? '',
    name: oneLine(row[COLUMN.name]),
    sport: sportOfLabel(row[COLUMN.type] ?? ''),
    bike: hasGear ? oneLine(row[file + FROM_FILE_COLUMN.gear]) : null,
    distanceM: hasRawFigures ? metresOf(row[file + FROM_FILE_COLUMN.distanceM]) : null,
    climbM: hasRawFigures ? metresOf(row[file + FROM_FILE_COLUMN.climbM]) : null,
  }));
}

/** Empty when the table is not Strava's. */
export async function readListings(csv: Buffer): Promise<Listing[]> {
  if (!csv.includes('activities/')) return [];
  for (const delimiter of DELIMITERS) {
    const listings = listingsOf(await rowsOf(csv, delimiter));
    if (listings) return listings;
  }
  throw damaged(
    'list of activities',
    'its columns are not as Strava writes them, so the rides have no names, types or bikes from it.',
  );
}
