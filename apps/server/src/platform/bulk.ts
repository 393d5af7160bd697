import { type RawBuilder, sql } from 'kysely';

/** Few enough rows that the widest table stays under PostgreSQL's limit on parameters. */
const BATCH_SIZE = 200;

export function* batchesOf<Item>(items: Item[]): Generator<Item[]> {
  for (let i = 0; i < items.length; i += BATCH_SIZE) yield items.slice(i, i + BATCH_SIZE);
}

/** Like `in`, but with one parameter, so the list may be of any length or empty. */
export const isAnyOf = (column: string, values: readonly string[]): RawBuilder<boolean> =>
  sql<boolean>`${sql.ref(column)} = any(${values})`;

/** For an upsert that replaces the columns this row has, but for its id. */
export function incomingValuesOf(row: object): Record<string, RawBuilder<never>> {
  const columns = Object.keys(row).filter((column) => column !== 'id');
  return Object.fromEntries(columns.map((column) => [column, sql.ref(`excluded.${column}`)]));
}
