import type { SourceId } from '@terrain/contract';
import type { Db } from '../platform/schema.ts';

export function copyCounts(db: Db, userId: string, source: SourceId): Promise<{ total: number }> {
  return db
    .selectFrom('copies')
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .where('userId', '=', userId)
    .where('source', '=', source)
    .executeTakeFirstOrThrow();
}
