import { parse } from 'csv-parse/sync';
import { damaged } from '../errors.ts';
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

function rowsOf(csv: Uint8Array): string[][] {
  try {
    return parse(new TextDecoder().decode(csv), {
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
      record_delimiter: ['\r\n', '\n', '\r'],
    });
  } catch (error) {
    throw damaged('list of activities', (error as Error).message.slice(0, 100));
  }
}

const metresOf = (cell = ''): number | null => (/^\d+(\.\d+)?$/.test(cell) ? Number(cell) : null);

/** Empty when the table is not Strava's. */
export function readListings(csv: Uint8Array): Listing[] {
  const [headings = [], ...rows] = rowsOf(csv);
  const isPath = (cell: string): boolean => ACTIVITY_PATH.test(cell.trim());
  const file = rows.find((row) => row.some(isPath))?.findIndex(isPath);
  if (file === undefined) return [];
  // The distance comes twice: first in the rider's units, then in metres among the raw figures.
  const metresHeading = headings[file + FROM_FILE_COLUMN.distanceM];
  const hasRawFigures = !!metresHeading && metresHeading === headings[COLUMN.displayDistance];
  const hasGear = file + FROM_FILE_COLUMN.gear > COLUMN.type;
  return rows.map((row) => ({
    path: row[file]?.trim() ?? '',
    name: oneLine(row[COLUMN.name]),
    sport: sportOfLabel(row[COLUMN.type] ?? ''),
    bike: hasGear ? oneLine(row[file + FROM_FILE_COLUMN.gear]) : null,
    distanceM: hasRawFigures ? metresOf(row[file + FROM_FILE_COLUMN.distanceM]) : null,
    climbM: hasRawFigures ? metresOf(row[file + FROM_FILE_COLUMN.climbM]) : null,
  }));
}
