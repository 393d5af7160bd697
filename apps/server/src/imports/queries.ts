import type { FileImport } from '@terrain/contract';
import { notFound } from '../platform/refusal.ts';
import type { Db } from '../platform/schema.ts';
import type { ImportRow } from './tables.ts';

const LISTED_IMPORTS = 20;

const present = ({ state, createdAt, ...counts }: ImportRow): FileImport => ({
  ...counts,
  createdAt: createdAt.toISOString(),
  done: state === 'done',
});

const importsOf = (db: Db, userId: string) =>
  db
    .selectFrom('imports')
    .selectAll()
    .where('userId', '=', userId)
    .where('state', '!=', 'receiving');

export async function getImport(db: Db, userId: string, id: string): Promise<FileImport> {
  const query = importsOf(db, userId).where('id', '=', id);
  return present(await query.executeTakeFirstOrThrow(() => notFound('import')));
}

export async function listImports(db: Db, userId: string): Promise<FileImport[]> {
  const query = importsOf(db, userId).orderBy('createdAt', 'desc').limit(LISTED_IMPORTS);
  return (await query.execute()).map(present);
}
