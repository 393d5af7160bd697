import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { Db } from '../../platform/schema.ts';
import type { Link } from '../tables.ts';
import { decodeEntry, type Ready } from './decoding.ts';
import { readRecords } from './records.ts';
import { saveEntries } from './saving.ts';
import { commitEach, type Step } from './step.ts';

const BATCH_SIZE = 8;

interface Push {
  id: number;
  entry: Ready | null;
}

export const packPush = (payload: unknown): Promise<Buffer> =>
  promisify(gzip)(JSON.stringify(payload), { level: 1 });

export async function storePushes(trx: Db, link: Link, packed: Buffer[]): Promise<void> {
  for (const payload of packed) {
    await trx.insertInto('providerPushes').values({ linkId: link.id, payload }).execute();
  }
}

const pushesOf = (db: Db, link: Link) =>
  db.selectFrom('providerPushes').where('linkId', '=', link.id).orderBy('id');

export const hasPushes = async (db: Db, link: Link): Promise<boolean> =>
  (await pushesOf(db, link).select('id').limit(1).execute()).length > 0;

async function save(step: Step, trx: Db, pushes: Push[]): Promise<void> {
  const entries = pushes.flatMap(({ entry }) => entry ?? []);
  const externalIds = entries.map((entry) => entry.externalId);
  await saveEntries(step, trx, await readRecords(trx, step.link, externalIds), entries, 'pushed');
  const ids = pushes.map(({ id }) => id);
  await trx.deleteFrom('providerPushes').where('id', 'in', ids).execute();
}

/** Saves the oldest of the link's stored pushes. False when there were none. */
export async function savePushes(step: Step): Promise<boolean> {
  const { engine, link, provider } = step;
  const { entryOf } = provider.webhook;
  if (!entryOf) return false;
  const pushes = await pushesOf(engine.db, link).selectAll().limit(BATCH_SIZE).execute();
  if (pushes.length === 0) return false;

  const opened = await Promise.all(
    pushes.map(async ({ id, payload }): Promise<Push> => {
      const entry = entryOf(JSON.parse((await promisify(gunzip)(payload)).toString()));
      return { id, entry: entry && (await decodeEntry(engine.decoder, entry)) };
    }),
  );
  await commitEach(
    step,
    opened,
    (trx, some) => save(step, trx, some),
    ({ id, entry }): Push => ({
      id,
      entry: entry && { kind: 'unreadable', externalId: entry.externalId },
    }),
  );
  return true;
}
