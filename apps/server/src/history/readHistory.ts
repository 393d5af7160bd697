import { createHash } from 'node:crypto';
import { type HistoryRide, packHistory } from '@terrain/analytics';
import { type History, sourceId } from '@terrain/contract';
import { sql } from 'kysely';
import type { Services } from '../platform/services.ts';
import type { Viewer } from '../platform/viewer.ts';
import { VERSION } from '../release.ts';
import { listBikes } from '../rides/bikes/garage.ts';
import { creditsFor } from '../rides/present.ts';
import { ridesVisibleTo } from '../rides/sight.ts';

/** Changes whenever this viewer's history does. */
export async function historyTag({ db, sources }: Services, viewer: Viewer): Promise<string> {
  const user = await db
    .selectFrom('users')
    .select('historyVersion')
    .where('id', '=', viewer.userId)
    .executeTakeFirst();
  const terms = sourceId.options.map((source) => sources[source].ownerOnly);
  const inputs = [VERSION, viewer.userId, viewer.kind, user?.historyVersion, terms];
  return `W/"${createHash('sha256').update(inputs.join()).digest('base64url')}"`;
}

export async function readHistory(services: Services, viewer: Viewer): Promise<History> {
  const rides = ridesVisibleTo(services, viewer).where('rides.userId', '=', viewer.userId);
  // One JSON value crosses from the database about twice as fast as thousands of rows.
  const { history } = await rides
    .select(
      sql<HistoryRide[] | null>`json_agg(json_build_object(
        'id', id, 'day', local_date - date '1970-01-01', 'kind', kind, 'tier', tier,
        'bikeId', bike_id, 'distanceM', distance_m, 'movingS', moving_s, 'climbM', climb_m,
        'avgPowerW', avg_power_w, 'npW', np_w, 'avgHr', avg_hr, 'tss', tss, 'ifactor', ifactor,
        'powerZoneS', power_zone_s, 'hrZoneS', hr_zone_s) order by start_at)`.as('history'),
    )
    .executeTakeFirstOrThrow();
  const origins = await rides
    .select(['sources', 'deviceName'])
    .select(({ fn }) =>
      fn.countAll<number>().filterWhere('streamState', '=', 'pending').as('pending'),
    )
    .groupBy(['sources', 'deviceName'])
    .execute();
  return {
    rides: packHistory(history ?? []),
    bikes: await listBikes(services.db, viewer.userId),
    credits: creditsFor(services.sources, origins),
    pendingRides: origins.reduce((sum, origin) => sum + origin.pending, 0),
  };
}
