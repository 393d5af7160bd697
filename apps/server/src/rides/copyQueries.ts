import type { SourceId } from '@terrain/contract';
import type { Db } from '../platform/schema.ts';
import type { Copy } from './copyPlan.ts';

export type WaitingCopy = Omit<Copy, 'distanceM' | 'source'>;

/** Newest first. */
export function copiesNeedingStream(
  db: Db,
  userId: string,
  source: SourceId,
  { limit, rideId, includeSkipped }: { limit: number; rideId?: string; includeSkipped?: boolean },
): Promise<WaitingCopy[]> {
  let query = db
    .selectFrom('copies')
    .select(['id', 'rideId', 'externalId', 'startAt', 'summary', 'sourceRef', 'streamState'])
    .where('userId', '=', userId)
    .where('source', '=', source)
    .where('streamState', 'in', includeSkipped ? ['pending', 'skipped'] : ['pending']);
  if (rideId) query = query.where('rideId', '=', rideId);
  return query.orderBy('startAt', 'desc').limit(limit).execute();
}

export function copyCounts(
  db: Db,
  userId: string,
  source: SourceId,
): Promise<{ total: number; pending: number; failed: number; oldestStartAt: Date | null }> {
  return db
    .selectFrom('copies')
    .select(({ fn }) => [
      fn.countAll<number>().as('total'),
      fn.countAll<number>().filterWhere('streamState', '=', 'pending').as('pending'),
      fn.countAll<number>().filterWhere('streamState', '=', 'failed').as('failed'),
      fn.min<Date | null>('startAt').as('oldestStartAt'),
    ])
    .where('userId', '=', userId)
    .where('source', '=', source)
    .executeTakeFirstOrThrow();
}
