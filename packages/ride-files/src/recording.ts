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

const MAX_TEXT_LENGTH = 120;

/** A name from a file, on one line and free of characters that cannot be stored. */
export function tidyText(text: string | null | undefined): string | null {
  const line = text?.slice(0, 10 * MAX_TEXT_LENGTH).replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ') ?? '';
  return [...line.trim()].slice(0, MAX_TEXT_LENGTH).join('') || null;
}
