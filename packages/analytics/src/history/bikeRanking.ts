import { TIERS } from '../ride/tiers.ts';
import { averageOf, isComparable, type Average } from './averages.ts';
import { groupRides } from './filters.ts';
import { MIN_TREND_RIDES } from './trends.ts';
import type { HistoryRide } from './types.ts';

export interface BikeStanding {
  bikeId: string;
  rideCount: number;
  /** One for each tier, flat first. */
  speeds: Average[];
  /** The most ridden bike, which the others are measured against. */
  isBaseline: boolean;
  /** 0.03 is 3% faster than the baseline; null when they share no tier with enough rides. */
  advantage: number | null;
}

/** A tier weighs as much as its smaller side, since that side limits what it can show. */
function advantageOver(baseline: readonly Average[], speeds: readonly Average[]): number | null {
  let weighted = 0;
  let weights = 0;
  speeds.forEach(({ value, rideCount }, tier) => {
    const other = baseline[tier];
    const weight = Math.min(rideCount, other.rideCount);
    if (!value || !other.value || weight < MIN_TREND_RIDES) return;
    weighted += weight * (value / other.value - 1);
    weights += weight;
  });
  return weights ? weighted / weights : null;
}

/** Quickest first. Bikes meet only within a tier, so that the one kept for hills is not slow. */
export function rankBikes(rides: readonly HistoryRide[]): BikeStanding[] {
  const bikes = [...groupRides(rides.filter(isComparable), (ride) => ride.bikeId)]
    .flatMap(([bikeId, own]) => {
      if (bikeId === null) return [];
      const byTier = groupRides(own, (ride) => ride.tier);
      const speeds = TIERS.map((tier) => averageOf(byTier.get(tier) ?? [], 'speed'));
      return [{ bikeId, rideCount: own.length, speeds }];
    })
    .sort((a, b) => b.rideCount - a.rideCount);
  return bikes
    .map((bike, index) => ({
      ...bike,
      isBaseline: index === 0,
      advantage: index === 0 ? 0 : advantageOver(bikes[0].speeds, bike.speeds),
    }))
    .sort((a, b) => (b.advantage ?? -1) - (a.advantage ?? -1));
}
