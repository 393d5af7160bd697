import { type RawBuilder, sql } from 'kysely';
import { isAnyOf } from '../../platform/bulk.ts';
import type { Db } from '../../platform/schema.ts';
import { mergeBikes } from './bikeNames.ts';

const MIN_SHARED_RIDES = 3;
const MIN_AGREEMENT = 0.8;

const bikesOfCopies = (whichCopies: RawBuilder<boolean>): RawBuilder<unknown> => sql`
  select copies.ride_id, copies.source, bikes.id,
    array_position(array['rider', 'source', 'nobody'], bikes.named_by) as name_rank
  from copies
  join bike_aliases as alias on (alias.user_id, alias.source, alias.external_id) =
    (copies.user_id, copies.source, copies.bike_external_id)
  join bikes on bikes.id = alias.bike_id
  where ${whichCopies}`;

async function namesTwoBikes(trx: Db, rideIds: string[]): Promise<boolean> {
  const { rows } = await sql`
    select ride_id from (${bikesOfCopies(isAnyOf('copies.rideId', rideIds))}) as used
    group by ride_id having count(distinct id) > 1`.execute(trx);
  return rows.length > 0;
}

/**
 * Joins bikes that two sources name differently but put on the same rides. Agreement must hold both
 * ways, since a source's default bike is often on every ride, whatever was ridden. The history is
 * read only if one of these rides, which have just gained a copy, names two bikes.
 */
export async function joinTwinBikes(trx: Db, userId: string, rideIds: string[]): Promise<void> {
  if (rideIds.length === 0 || !(await namesTwoBikes(trx, rideIds))) return;
  const { rows } = await sql<{ keptId: string; goneId: string }>`
    with used as (
      ${bikesOfCopies(sql`copies.user_id = ${userId}`)}
    ), by_ride as (
      select array_agg(source) as sources, array_agg(id) as ids, array_agg(name_rank) as ranks
      from used group by ride_id having count(*) > 1
    ), shared as (
      select kept.id as kept_id, gone.id as gone_id, count(*) as rides,
        (kept.rank, kept.id) < (gone.rank, gone.id) as is_better_named,
        sum(count(*)) over (partition by kept.id, kept.source, gone.source) as kept_rides,
        sum(count(*)) over (partition by gone.id, kept.source, gone.source) as gone_rides
      from by_ride,
        unnest(sources, ids, ranks) as kept (source, id, rank),
        unnest(sources, ids, ranks) as gone (source, id, rank)
      where kept.source <> gone.source
      group by kept.id, kept.source, kept.rank, gone.id, gone.source, gone.rank
    )
    select distinct kept_id, gone_id from shared
    where is_better_named and rides >= ${MIN_SHARED_RIDES}
      and rides >= ${MIN_AGREEMENT}::float8 * greatest(kept_rides, gone_rides)`.execute(trx);

  const goneIds = new Set<string>();
  for (const { keptId, goneId } of rows) {
    if (goneIds.has(keptId) || goneIds.has(goneId)) continue;
    await mergeBikes(trx, keptId, goneId);
    goneIds.add(goneId);
  }
}
