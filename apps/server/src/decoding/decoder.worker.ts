import type { RideStream, RideSummary } from '@terrain/analytics';
import {
  prepareStream,
  readRideFile,
  RideFileError,
  type FileFault,
  type Listing,
  type PreparedStream,
} from '@terrain/ride-files';

export interface DecodedRide {
  summary: RideSummary;
  stream: PreparedStream | 'none';
}

export interface FileTask {
  bytes: Uint8Array;
  listing?: Listing;
}

/** An error loses its class on the way between threads, so a file's fault travels as data. */
export type FileOutcome = { rides: DecodedRide[] } | { code: FileFault; message: string };

export function readFile({ bytes, listing }: FileTask): FileOutcome {
  try {
    const rides = readRideFile(bytes, listing).map(({ summary, stream }): DecodedRide => ({
      summary,
      stream: stream.t.length > 1 ? prepareStream(stream) : 'none',
    }));
    return { rides };
  } catch (error) {
    if (error instanceof RideFileError) return { code: error.code, message: error.message };
    throw error;
  }
}

export default function prepare(raw: RideStream): PreparedStream {
  return prepareStream(raw);
}
