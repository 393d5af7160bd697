import { randomUUID } from 'node:crypto';
import pg from 'pg';

type Read = (client: pg.ClientBase, statement: pg.QueryArrayConfig) => Promise<pg.QueryArrayResult>;

/** Bounds what each connection holds. Further statements are planned at every call. */
const MAX_PREPARED = 200;
/** PostgreSQL's refusal of a prepared statement whose columns a migration has changed. */
const RESULT_CHANGED = '0A000';

/**
 * Runs reads as prepared statements, since planning most of them costs more than running them.
 * Not for use in a transaction, where a refused statement cannot be tried again.
 */
export function preparedReads(): Read {
  const names = new Map<string, string>();
  return async (client, statement) => {
    const { text } = statement;
    if (!names.has(text) && names.size < MAX_PREPARED) names.set(text, randomUUID());
    try {
      return await client.query({ ...statement, name: names.get(text) });
    } catch (error) {
      if (!(error instanceof pg.DatabaseError && error.code === RESULT_CHANGED)) throw error;
      names.delete(text);
      return client.query(statement);
    }
  };
}
