import type { RideStream, RideSummary } from '@terrain/analytics';

/** One ride as a file holds it. The stream is raw: `prepareStream` cleans it. */
export interface Recording {
  summary: RideSummary;
  stream: RideStream;
}
