import { RIDE_KINDS, type RideKind, type RideStream, type RideSummary } from '@terrain/analytics';

/** One ride as a file holds it. The stream is raw: `prepareStream` cleans it. */
export interface Recording {
  summary: RideSummary;
  stream: RideStream;
}

/** `vague` is a label such as "Other", which devices give to every sport they have no word for. */
export type Sport = RideKind | 'other' | 'vague' | 'unstated';

export const isRide = (sport: Sport): sport is RideKind =>
  RIDE_KINDS.some((kind) => kind === sport);

/** What a format's reader finds, before it is known to be a ride. */
export interface Activity extends Recording {
  sport: Sport;
}

export const oneLine = (text: string | undefined): string | null =>
  text?.replace(/\s+/g, ' ').trim() || null;
