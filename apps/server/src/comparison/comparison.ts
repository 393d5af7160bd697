import {
  COMPARISON_DAYS,
  dayOfIso,
  isoOfDay,
  MIN_COMPARED_RIDES,
  standingAmong,
  TIERS,
  type Tier,
} from '@terrain/analytics';
import type { TierComparison } from '@terrain/contract';
import { sql } from 'kysely';
import type { Services } from '../platform/services.ts';
import { mayLeaveOwner } from '../rides/sight.ts';

/** Ids are random, so the first active riders by id are a fair sample of a larger service. */
const MAX_OTHER_RIDERS = 1000;

interface RiderSpeed {
  isOwn: boolean;
  isSample: boolean;
  tier: Tier;
  rideCount: number;
  speedMs: number;
}

async function readSpeeds({ db, clock, sources }: Services, userId: string): Promise<RiderSpeed[]> {
  const today = dayOfIso(clock.now().toISOString().slice(0, 10));
  // These conditions repeat those of the index `rides_comparable`, so that it can serve them.
  const countedRides = sql`
    from rides
    where rides.user_id = riders.id and kind = 'outdoor' and tier is not null and moving_s > 0
      and local_date between ${isoOfDay(today - COMPARISON_DAYS + 1)} and ${isoOfDay(today + 1)}
      and ${mayLeaveOwner(sources)}`;
  const { rows } = await sql<RiderSpeed>`
    select riders.id = ${userId} as is_own, riders.is_sample, speeds.*
    from (
      select id, is_sample from users where id = ${userId}
      union all (
        select id, is_sample from users as riders
        where id <> ${userId} and exists (select ${countedRides})
        order by id limit ${MAX_OTHER_RIDERS}
      )
    ) as riders, lateral (
      select tier, count(*)::int as ride_count, sum(distance_m) / sum(moving_s) as speed_ms
      ${countedRides}
      group by tier
    ) as speeds`.execute(db);
  return rows;
}

export async function compareRider(services: Services, userId: string): Promise<TierComparison[]> {
  const speeds = await readSpeeds(services, userId);
  return TIERS.map((tier) => {
    const inTier = speeds.filter((row) => row.tier === tier);
    const { rideCount = 0, speedMs = null } = inTier.find((row) => row.isOwn) ?? {};
    const others = inTier.filter((row) => !row.isOwn && row.rideCount >= MIN_COMPARED_RIDES);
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
