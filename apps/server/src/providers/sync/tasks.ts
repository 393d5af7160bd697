import type { RideSummary } from '@terrain/analytics';
import { sql, type SqlBool, type RawBuilder } from 'kysely';
import { isAnyOf } from '../../platform/bulk.ts';
import type { Db } from '../../platform/schema.ts';
import type { Link, ProviderRecord } from '../tables.ts';
import type { Lane } from './jobs.ts';
import type { Step } from './step.ts';

export const CALLS_AT_ONCE = 8;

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

const waitingCopies = (db: Db, link: Link) =>
  db
    .selectFrom('copies')
    .where('userId', '=', link.userId)
    .where('source', '=', link.provider)
    .where(isAnyOf('streamState', waitingStates(link)));

const unfailedRecords = (db: Db, link: Link) =>
  db.selectFrom('providerRecords').where('linkId', '=', link.id).where('failure', 'is', null);

function has(db: Db, link: Link, need: Need): RawBuilder<SqlBool> {
  if (need === 'stream') {
    // `is true` makes this one hashed look-up. As a join, the planner's stale idea of a new
    // rider's size would compare every record with every copy.
    const waitingIds = waitingCopies(db, link).select('externalId');
    return sql`(status = 'ride' and (external_id in ${waitingIds}) is true)`;
  }
  if (link.closesAt) return sql`false`;
  return need === 'fetch' ? sql`needs_fetch` : sql`needs_efforts`;
}

async function tasksFor(
  db: Db,
  link: Link,
  need: Need,
  records: ProviderRecord[],
): Promise<Task[]> {
  const externalIds = records.map((record) => record.externalId);
  const copies = await waitingCopies(db, link)
    .select(['externalId', 'summary', 'startAt'])
    .where(isAnyOf('externalId', externalIds))
    .execute();
  return records.map((record) => {
    const copy = copies.find(({ externalId }) => externalId === record.externalId);
    return { need, record, waiting: copy ? { ...copy.summary, startAt: copy.startAt } : null };
  });
}

/** The next rides to call about, newest first. One that has failed goes behind the untried. */
export async function dueTasks({ engine, link, provider }: Step, lane: Lane): Promise<Task[]> {
  if (!provider.fetchRide) return [];
  const { db, clock } = engine;
  // Short turns share a quota evenly; with none to share, longer ones cost less.
  const isShort = lane === 'live' || provider.quotaWindows.length > 0;
  for (const need of NEEDS) {
    const records = await unfailedRecords(db, link)
      .selectAll()
      .where(has(db, link, need))
      .where('isUrgent', '=', lane === 'live')
      .where((eb) => eb('retryAt', 'is', null).or('retryAt', '<=', clock.now()))
      .orderBy('attempts')
      .orderBy('startAt', 'desc')
      .limit(isShort ? CALLS_AT_ONCE : 4 * CALLS_AT_ONCE)
      .execute();
    if (records.length > 0) return tasksFor(db, link, need, records);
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
  const isUnfinished = sql<SqlBool>`(${has(db, link, 'fetch')} or ${has(db, link, 'stream')})`;
  const hasAnyNeed = sql<SqlBool>`(${isUnfinished} or ${has(db, link, 'efforts')})`;
  return unfailedRecords(db, link)
    .$if(lane !== undefined, (query) => query.where('isUrgent', '=', lane === 'live'))
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere(isUnfinished).as('unfinished'),
      fn
        .countAll<number>()
        .filterWhere(has(db, link, 'efforts'))
        .as('lackingEfforts'),
      fn.min<Date | null>('retryAt').filterWhere(hasAnyNeed).as('nextRetryAt'),
    ])
    .executeTakeFirstOrThrow();
}

/** Hands the rides that the live lane has finished back to the history lane. */
export async function calmFinished(db: Db, link: Link): Promise<void> {
  const stillDue = unfailedRecords(db, link)
    .select('externalId')
    .where('isUrgent', '=', true)
    .where((eb) => eb.or(NEEDS.map((need) => has(db, link, need))));
  await db
    .updateTable('providerRecords')
    .set({ isUrgent: false })
    .where('linkId', '=', link.id)
    .where('isUrgent', '=', true)
    .where('externalId', 'not in', stillDue)
    .execute();
}

/** Moves the link's copy of a ride to the live lane. False when none waits for samples. */
export async function hurryRide(db: Db, link: Link, rideId: string): Promise<boolean> {
  const copies = await waitingCopies(db, link)
    .select('externalId')
    .where('rideId', '=', rideId)
    .execute();
  if (copies.length === 0) return false;
  await db
    .updateTable('providerRecords')
    .set({ isUrgent: true })
    .where('linkId', '=', link.id)
    .where(
      isAnyOf(
        'externalId',
        copies.map(({ externalId }) => externalId),
      ),
    )
    .execute();
  return true;
}
