import { dateOfDay, dayOfDate, daysIn, isWithin } from './days.ts';
import type { Quantity } from './totals.ts';
import type { Day, DayRange, HistoryRide } from './types.ts';

/** Every year is laid over this leap year, so that like dates line up and 29 February fits. */
export const MODEL_YEAR: DayRange = { from: dayOfDate(2000, 0, 1), to: dayOfDate(2000, 11, 31) };
const LEAP_DAY_SLOT = 59;

/** A date's place in the year, 0 to 365, the same in every year. */
export function yearSlotOf(day: Day): number {
  const { month, dayOfMonth } = dateOfDay(day);
  return dayOfDate(2000, month, dayOfMonth) - MODEL_YEAR.from;
}

export interface YearLine {
  year: number;
  /** The total so far at each slot. The running year's ends today. */
  totals: Float64Array;
}

export function yearLineOf(
  rides: readonly HistoryRide[],
  year: number,
  quantity: Quantity,
  today: Day,
): YearLine {
  const days = { from: dayOfDate(year, 0, 1), to: dayOfDate(year, 11, 31) };
  const skipped = daysIn(MODEL_YEAR) - daysIn(days);
  const totals = new Float64Array(daysIn(MODEL_YEAR));
  for (const ride of rides) {
    if (!isWithin(ride.day, days)) continue;
    const nth = ride.day - days.from;
    totals[nth < LEAP_DAY_SLOT ? nth : nth + skipped] += ride[quantity] ?? 0;
  }
  for (let slot = 1; slot < totals.length; slot++) totals[slot] += totals[slot - 1];
  return {
    year,
    totals: isWithin(today, days) ? totals.subarray(0, yearSlotOf(today) + 1) : totals,
  };
}

/** How far a year is ahead of another on one date, its last unless given; negative when behind. */
export function leadOver(line: YearLine, earlier: YearLine, slot = line.totals.length - 1): number {
  return line.totals[slot] - earlier.totals[slot];
}
