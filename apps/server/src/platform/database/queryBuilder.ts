import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PluginTransformResultArgs,
  type PostgresPoolClient,
  type QueryResult,
  type UnknownRow,
} from 'kysely';
import type pg from 'pg';
import type { Database } from '../schema.ts';
import { preparedReads } from './preparedReads.ts';

/** Renames each column once as the rows are made, where the plugin would copy every row. */
class CamelCaseColumns extends CamelCasePlugin {
  override async transformResult(
    args: PluginTransformResultArgs,
  ): Promise<QueryResult<UnknownRow>> {
    return args.result;
  }

  rowsOf({ fields, rows }: pg.QueryArrayResult<unknown[]>): UnknownRow[] {
    const names = fields.map(({ name }) => this.camelCase(name));
    // Copies of one object share a shape; wide rows built key by key become slow dictionaries.
    const blank = Object.fromEntries(names.map((name): [string, unknown] => [name, null]));
    return rows.map((values) => {
      const row = { ...blank };
      for (let i = 0; i < names.length; i++) row[names[i]] = values[i];
      return row;
    });
  }
}

export function queryBuilderOn(pool: pg.Pool): Kysely<Database> {
  const columns = new CamelCaseColumns();
  const readPrepared = preparedReads();

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    let statements = 0;
    async function query(text: string, values: unknown[]) {
      const statement = { text, values, rowMode: 'array' } as const;
      // A transaction keeps its client, and its first statement is `begin`.
      const isLoneRead = ++statements === 1 && /^\s*(select|with)\b/.test(text);
      const result = await (isLoneRead ? readPrepared(client, statement) : client.query(statement));
      // A script of several statements, such as a migration, gives a list of results.
      return Array.isArray(result) ? {} : { ...result, rows: columns.rowsOf(result) };
    }
    return { query, release: () => client.release() } as unknown as PostgresPoolClient;
  }

  return new Kysely({
    dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } }),
    plugins: [columns],
  });
}
