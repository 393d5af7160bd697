import { createHash } from 'node:crypto';
import { type HistoryColumns, packHistory, unpackHistory } from '@terrain/analytics';
import { type History, sourceId } from '@terrain/contract';
import { sql } from 'kysely';
import type { Services } from '../platform/services.ts';
import type { Viewer } from '../platform/viewer.ts';
import { VERSION } from '../release.ts';
import { listBikes } from '../rides/bikes/garage.ts';
import { creditsFor } from '../rides/present.ts';
import { type RideQuery, ridesVisibleTo } from '../rides/sight.ts';

const STORED_FIELDS = [
  'id',
  'kind',
  'tier',
  'bikeId',
  'distanceM',
  'movingS',
  'climbM',
  'avgPowerW',
  'npW',
  'avgHr',
  'tss',
  'ifactor',
  'powerZoneS',
  'hrZoneS',
] as const;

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

/** One JSON array for each field leaves the database three times as fast as an object per ride. */
function readColumns({ db }: Services, rides: RideQuery): Promise<HistoryColumns> {
  const inOrder = rides
    .select(STORED_FIELDS)
    .select(sql`local_date - date '1970-01-01'`.as('day'))
    .orderBy('startAt');
  const arrayOf = (field: keyof HistoryColumns) =>
    sql`coalesce(json_agg(${sql.ref(field)}), '[]')`.as(field);
  return db
    .selectFrom(inOrder.as('inOrder'))
    .select([arrayOf('day'), ...STORED_FIELDS.map(arrayOf)])
    .$castTo<HistoryColumns>()
    .executeTakeFirstOrThrow();
}

export async function readHistory(services: Services, viewer: Viewer): Promise<History> {
  const rides = ridesVisibleTo(services, viewer).where('rides.userId', '=', viewer.userId);
  const byOrigin = rides
    .select(['sources', 'deviceName'])
    .select(({ fn }) =>
      fn.countAll<number>().filterWhere('streamState', '=', 'pending').as('pending'),
    )
    .groupBy(['sources', 'deviceName']);
  const [columns, origins, bikes] = await Promise.all([
    readColumns(services, rides),
    byOrigin.execute(),
    listBikes(services.db, viewer.userId),
  ]);
  return {
    rides: packHistory(unpackHistory(columns)),
    bikes,
    credits: creditsFor(services.sources, origins),
    pendingRides: origins.reduce((sum, origin) => sum + origin.pending, 0),
  };
}
