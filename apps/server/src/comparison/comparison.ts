import { MIN_COMPARED_RIDES, standingAmong, TIERS } from '@terrain/analytics';
import type { TierComparison } from '@terrain/contract';
import type { RiderSpeed } from './speeds.ts';

export function compareRider(
  userId: string,
  own: RiderSpeed[],
  field: RiderSpeed[],
): TierComparison[] {
  return TIERS.map((tier) => {
    const { rideCount = 0, speedMs = null } = own.find((row) => row.tier === tier) ?? {};
    const others = field.filter(
      (row) => row.tier === tier && row.userId !== userId && row.rideCount >= MIN_COMPARED_RIDES,
    );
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
