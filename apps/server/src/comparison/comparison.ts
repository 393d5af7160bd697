import { standingAmong, TIERS } from '@terrain/analytics';
import type { TierComparison } from '@terrain/contract';
import type { Field, RiderSpeed } from './speeds.ts';

export function compareRider(userId: string, own: RiderSpeed[], field: Field): TierComparison[] {
  return TIERS.map((tier) => {
    const { rideCount = 0, speedMs = null } = own.find((row) => row.tier === tier) ?? {};
    const others = field.byTier[tier].filter((row) => row.userId !== userId);
    return {
      tier,
      rideCount,
      speedMs,
      riderCount: others.length,
      sampleRiderCount: others.filter((row) => row.isSample).length,
      ...standingAmong(
        { value: speedMs, rideCount },
        others.map((row) => row.speedMs),
      ),
    };
  });
}
