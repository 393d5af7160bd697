import { sql } from 'kysely';
import { batchesOf, incomingValuesOf, isAnyOf } from '../../platform/bulk.ts';
import type { Db } from '../../platform/schema.ts';
import type { Link, ProviderRecord } from '../tables.ts';

export const NO_RETRY = { attempts: 0, retryAt: null, failure: null } as const;

export const blankRecord = (link: Link, externalId: string): ProviderRecord => ({
  linkId: link.id,
  externalId,
  status: 'unread',
  skipCause: null,
  name: null,
  startAt: null,
  revision: null,
  hints: {},
  listedIn: null,
  needsFetch: false,
  needsEfforts: false,
  isUrgent: false,
  eventCount: 0,
  ...NO_RETRY,
});

export async function readRecords(
  db: Db,
  link: Link,
  externalIds: string[],
): Promise<Map<string, ProviderRecord>> {
  const records = await db
    .selectFrom('providerRecords')
    .selectAll()
    .where('linkId', '=', link.id)
    .where(isAnyOf('externalId', externalIds))
    .execute();
  return new Map(records.map((record) => [record.externalId, record]));
}

/** A record that a webhook named since it was read stays due for a fetch. */
export async function writeRecords(trx: Db, records: ProviderRecord[]): Promise<void> {
  const hasNewEvent = sql`provider_records.event_count <> excluded.event_count`;
  for (const batch of batchesOf(records)) {
    await trx
      .insertInto('providerRecords')
      .values(batch)
      .onConflict((conflict) =>
        conflict.columns(['linkId', 'externalId']).doUpdateSet({
          ...incomingValuesOf(batch[0]),
          eventCount: sql`provider_records.event_count`,
          needsFetch: sql`excluded.needs_fetch or ${hasNewEvent}`,
          isUrgent: sql`provider_records.is_urgent`,
        }),
      )
      .execute();
  }
}

export async function deleteRecords(trx: Db, link: Link, externalIds?: string[]): Promise<void> {
  await trx
    .deleteFrom('providerRecords')
    .where('linkId', '=', link.id)
    .$if(externalIds !== undefined, (query) =>
      query.where(isAnyOf('externalId', externalIds ?? [])),
    )
    .execute();
}

/** Notes that a webhook named these rides: each is fetched by id, ahead of the history. */
export async function noteEvents(trx: Db, link: Link, externalIds: string[]): Promise<void> {
  const due = { needsFetch: true, isUrgent: true, ...NO_RETRY };
  for (const batch of batchesOf([...new Set(externalIds)])) {
    await trx
      .insertInto('providerRecords')
      .values(batch.map((externalId) => ({ linkId: link.id, externalId, eventCount: 1, ...due })))
      .onConflict((conflict) =>
        conflict
          .columns(['linkId', 'externalId'])
          .doUpdateSet({ ...due, eventCount: sql`provider_records.event_count + 1` }),
      )
      .execute();
  }
}

/** A ride that a listing passed over may be deleted, or only skipped: its id will tell. */
export async function doubtUnlisted(trx: Db, link: Link, startedAfter: Date | null): Promise<void> {
  let query = trx
    .updateTable('providerRecords')
    .set({ needsFetch: true, ...NO_RETRY })
    .where('linkId', '=', link.id)
    .where('status', '!=', 'skipped')
    .where('listedIn', 'is distinct from', link.listingCount);
  if (startedAfter) query = query.where('startAt', '>', startedAfter);
  await query.execute();
}

export async function forgetUnlistedSkips(trx: Db, link: Link): Promise<void> {
  await trx
    .deleteFrom('providerRecords')
    .where('linkId', '=', link.id)
    .where('status', '=', 'skipped')
    .where('needsFetch', '=', false)
    .where('listedIn', 'is distinct from', link.listingCount)
    .execute();
}

export async function retryFailures(
  trx: Db,
  link: Link,
  includesUnreadable: boolean,
): Promise<void> {
  await trx
    .updateTable('providerRecords')
    .set(NO_RETRY)
    .where('linkId', '=', link.id)
    .where(
      'failure',
      'in',
      includesUnreadable ? ['not-delivered', 'unreadable'] : ['not-delivered'],
    )
    .execute();
}
