import { daysIn, isWithin } from './days.ts';
import { periodsIn, type PeriodUnit } from './periods.ts';
import type { Day, DayRange, HistoryRide } from './types.ts';

export interface Bucket {
  period: DayRange;
  /** The part of the period that lies in the range. */
  shown: DayRange;
  rides: HistoryRide[];
  /** The period is still running, or the range leaves out some of its rides. */
  isPartial: boolean;
}

/** One bucket for every period that the range touches, empty ones included. */
export function bucketRides(
  rides: readonly HistoryRide[],
  range: DayRange,
  unit: PeriodUnit,
  today: Day,
): Bucket[] {
  const buckets = periodsIn(range, unit).map((period): Bucket => ({
    period,
    shown: { from: Math.max(period.from, range.from), to: Math.min(period.to, range.to) },
    rides: [],
    isPartial: isWithin(today, period),
  }));
  if (buckets.length === 0) return buckets;

  const whole = { from: buckets[0].period.from, to: buckets[buckets.length - 1].period.to };
  const bucketAt = new Uint32Array(daysIn(whole));
  buckets.forEach(({ period }, index) =>
    bucketAt.fill(index, period.from - whole.from, period.to - whole.from + 1),
  );
  for (const ride of rides) {
    if (!isWithin(ride.day, whole)) continue;
    const bucket = buckets[bucketAt[ride.day - whole.from]];
    if (isWithin(ride.day, range)) bucket.rides.push(ride);
    else bucket.isPartial = true;
  }
  return buckets;
}
