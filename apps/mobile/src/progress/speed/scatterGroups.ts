import {
  climbPerKmOf,
  groupRides,
  speedOf,
  trendLineOf,
  type HistoryRide,
} from '@terrain/analytics';
import type { Measures } from '../../format/measures';
import type { ScatterSeries } from '../../plots/ScatterMarks';
import type { Group } from '../controls/groups';

export type Against = 'date' | 'climb';

interface ScatterGroup extends ScatterSeries {
  rides: HistoryRide[];
  xs: number[];
  ys: number[];
}

export function placeOf(
  ride: HistoryRide,
  against: Against,
  units: Measures,
): { x: number; y: number } {
  return {
    x:
      against === 'date'
        ? ride.day + 0.5
        : units.climbRate.convert(climbPerKmOf(ride.distanceM, ride.climbM) ?? 0),
    y: units.speed.convert(speedOf(ride) ?? 0),
  };
}

/** The largest group comes first, so that it is drawn beneath the others. */
export function scatterGroupsOf(
  rides: readonly HistoryRide[],
  groups: readonly Group<string | null>[],
  field: 'tier' | 'bikeId',
  against: Against,
  units: Measures,
): ScatterGroup[] {
  const byGroup = groupRides(rides, (ride) => ride[field]);
  return groups
    .flatMap(({ value, look }) => {
      const own = byGroup.get(value);
      if (!own) return [];
      const places = own.map((ride) => placeOf(ride, against, units));
      const xs = places.map(({ x }) => x);
      const ys = places.map(({ y }) => y);
      return [{ look, rides: own, xs, ys, trend: trendLineOf(xs, ys) }];
    })
    .sort((a, b) => b.rides.length - a.rides.length);
}
