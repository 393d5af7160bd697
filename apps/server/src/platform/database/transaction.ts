import pg from 'pg';
import type { Db } from '../schema.ts';

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 4;

/**
 * Runs again when PostgreSQL ends it to break a deadlock, as between the cascades of two riders
 * who follow each other and leave at once. So `change` must be safe to repeat.
 */
export async function inTransaction<Result>(
  db: Db,
  change: (trx: Db) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().execute(change);
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK;
      if (!isDeadlock || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}
