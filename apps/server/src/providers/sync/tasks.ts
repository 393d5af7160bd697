import type { RideSummary } from '@terrain/analytics';
import { sql, type SqlBool, type RawBuilder } from 'kysely';
import type { Db } from '../../platform/schema.ts';
import type { Link, ProviderRecord } from '../tables.ts';
import type { Lane } from './jobs.ts';

export const BATCH_SIZE = 8;

/** In the order in which they are done. */
const NEEDS = ['fetch', 'stream', 'efforts'] as const;
export type Need = (typeof NEEDS)[number];

export interface Task {
  need: Need;
  record: ProviderRecord;
  /** The stored summary of a copy that still lacks its samples. */
  waiting: RideSummary | null;
}

/** A link that is closing also fetches the streams that it was spared: no later call could. */
const waitingStates = ({ closesAt }: Link): string[] =>
  closesAt ? ['pending', 'failed', 'skipped'] : ['pending', 'failed'];

const withCopies = (db: Db, link: Link) =>
  db
    .selectFrom('providerRecords as record')
    .leftJoin('copies', (join) =>
      join
        .on('copies.userId', '=', link.userId)
        .on('copies.source', '=', link.provider)
        .onRef('copies.externalId', '=', 'record.externalId'),
    )
    .where('record.linkId', '=', link.id)
    .where('record.failure', 'is', null);

function has(link: Link, need: Need): RawBuilder<SqlBool> {
  if (need === 'stream') {
    return sql`(record.status = 'ride' and copies.stream_state = any(${waitingStates(link)}))`;
  }
  if (link.closesAt) return sql`false`;
  return need === 'fetch' ? sql`record.needs_fetch` : sql`record.needs_efforts`;
}

/** The next rides to call about, newest first. One that has failed goes behind the untried. */
export async function dueTasks(db: Db, link: Link, lane: Lane, now: Date): Promise<Task[]> {
  for (const need of NEEDS) {
    const rows = await withCopies(db, link)
      .selectAll('record')
      .select(['copies.summary', 'copies.startAt as copyStartAt', 'copies.streamState'])
      .where(has(link, need))
      .where('record.isUrgent', '=', lane === 'live')
      .where((eb) => eb('record.retryAt', 'is', null).or('record.retryAt', '<=', now))
      .orderBy('record.attempts')
      .orderBy('record.startAt', 'desc')
      .limit(BATCH_SIZE)
      .execute();
    if (rows.length === 0) continue;
    return rows.map(({ summary, copyStartAt: startAt, streamState, ...record }) => ({
      need,
      record,
      waiting:
        summary && startAt && waitingStates(link).includes(streamState ?? '')
          ? { ...summary, startAt }
          : null,
    }));
  }
  return [];
}

export interface Backlog {
  /** Rides that lack their summary or their stream. */
  unfinished: number;
  lackingEfforts: number;
  nextRetryAt: Date | null;
}

export function backlogOf(db: Db, link: Link, lane?: Lane): Promise<Backlog> {
  const isUnfinished = sql<SqlBool>`(${has(link, 'fetch')} or ${has(link, 'stream')})`;
  const hasAnyNeed = sql<SqlBool>`(${isUnfinished} or ${has(link, 'efforts')})`;
  return withCopies(db, link)
    .$if(lane !== undefined, (query) => query.where('record.isUrgent', '=', lane === 'live'))
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere(isUnfinished).as('unfinished'),
      fn.countAll<number>().filterWhere(has(link, 'efforts')).as('lackingEfforts'),
      fn.min<Date | null>('record.retryAt').filterWhere(hasAnyNeed).as('nextRetryAt'),
    ])
    .executeTakeFirstOrThrow();
}

/** Hands the rides that the live lane has finished back to the history lane. */
export async function calmFinished(db: Db, link: Link): Promise<void> {
  const stillDue = withCopies(db, link)
    .select('record.externalId')
    .where('record.isUrgent', '=', true)
    .where((eb) => eb.or(NEEDS.map((need) => has(link, need))));
  await db
    .updateTable('providerRecords')
    .set({ isUrgent: false })
    .where('linkId', '=', link.id)
    .where('isUrgent', '=', true)
    .where('externalId', 'not in', stillDue)
    .execute();
}

/** Moves the copies of a ride that still wait for samples to the live lane; gives their links. */
export async function hurryRide(db: Db, rideId: string): Promise<Link[]> {
  return db
    .updateTable('providerRecords')
    .from(['copies', 'providerLinks'])
    .set({ isUrgent: true })
    .where('copies.rideId', '=', rideId)
    .where('copies.streamState', '=', 'pending')
    .whereRef('providerLinks.userId', '=', 'copies.userId')
    .whereRef('providerLinks.provider', '=', 'copies.source')
    .whereRef('providerRecords.linkId', '=', 'providerLinks.id')
    .whereRef('providerRecords.externalId', '=', 'copies.externalId')
    .returningAll('providerLinks')
    .execute();
}
