import { periodOf } from './periods.ts';
import type { HistoryRide } from './types.ts';

/** What adds up over rides of every kind. */
export type Quantity = 'distanceM' | 'movingS' | 'climbM' | 'tss';

export function totalOf(rides: readonly HistoryRide[], quantity: Quantity): number {
  let total = 0;
  for (const ride of rides) total += ride[quantity] ?? 0;
  return total;
}

/** The seconds in each zone; empty when no ride has zones of that kind. */
export function zoneTotalsOf(
  rides: readonly HistoryRide[],
  zones: 'powerZoneS' | 'hrZoneS',
): number[] {
  const totals: number[] = [];
  for (const ride of rides) {
    ride[zones]?.forEach((seconds, zone) => (totals[zone] = (totals[zone] ?? 0) + seconds));
  }
  return totals;
}

/** The share of moving time, 0 to 1, that lies in rides with this figure. */
export function timeShareWith(rides: readonly HistoryRide[], figure: keyof HistoryRide): number {
  const withFigure = rides.filter((ride) => ride[figure] !== null);
  return totalOf(withFigure, 'movingS') / (totalOf(rides, 'movingS') || 1);
}

export const ridingDaysOf = (rides: readonly HistoryRide[]): number =>
  new Set(rides.map((ride) => ride.day)).size;

/** The most calendar weeks in a row that each hold a ride. */
export function longestWeekStreakOf(rides: readonly HistoryRide[]): number {
  const mondays = new Set(rides.map((ride) => periodOf(ride.day, 'week').from));
  let longest = 0;
  for (const first of mondays) {
    if (mondays.has(first - 7)) continue;
    let weeks = 1;
    while (mondays.has(first + 7 * weeks)) weeks += 1;
    longest = Math.max(longest, weeks);
  }
  return longest;
}
