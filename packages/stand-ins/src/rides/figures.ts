import { DateTime, FixedOffsetZone } from 'luxon';
import type { Recorded } from './heldRide.ts';

/** Undefined where there is no value, so that JSON leaves the key out. */
export function rounded(value: number | null | undefined, decimals = 0): number | undefined {
  if (value === null || value === undefined || Number.isNaN(value)) return undefined;
  return Math.round(value * 10 ** decimals) / 10 ** decimals;
}

/** A channel as a JSON array, with null for a missing sample. */
export const seriesOf = (channel: Float64Array, decimals = 0): (number | null)[] =>
  Array.from(channel, (value) => rounded(value, decimals) ?? null);

export const startS = ({ summary }: Recorded): number =>
  Math.floor(summary.startAt.getTime() / 1000);

/** The start on the rider's own clock. */
export function localStart({ summary }: Recorded): DateTime {
  const offset =
    summary.utcOffsetS === null ? null : FixedOffsetZone.instance(summary.utcOffsetS / 60);
  return DateTime.fromJSDate(summary.startAt, { zone: offset ?? summary.timezone ?? 'utc' });
}

export const wallTime = (ride: Recorded): string =>
  localStart(ride).toISO({ includeOffset: false })?.slice(0, 19) ?? '';

export const utcTime = (epochS: number): string =>
  new Date(epochS * 1000).toISOString().replace('.000', '');
