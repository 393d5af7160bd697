import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import type { Pool } from 'pg';
import { StartupRefusal } from '../startupRefusal.ts';

const asMigration = (statements: string): Migration => ({
  async up(db) {
    await sql.raw(statements).execute(db);
  },
});

/** Runs the migrations that are new, all or none, under a lock that other processes wait for. */
export async function migrate(pool: Pool, statementsByName: Record<string, string>): Promise<void> {
  const db = new Kysely<{ kysely_migration: { name: string } }>({
    dialect: new PostgresDialect({ pool }),
  });
  const migrations = Object.fromEntries(
    Object.entries(statementsByName).map(([name, statements]) => [name, asMigration(statements)]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;

  const applied = await db.selectFrom('kysely_migration').select('name').execute();
  const newer = applied.find(({ name }) => !(name in migrations));
  if (!newer) throw new Error('A migration failed, and nothing was changed', { cause: error });
  throw new StartupRefusal(
    `The database was written by a newer release (it has "${newer.name}"). ` +
      'Run that release, or restore a backup made by this one.',
  );
}
