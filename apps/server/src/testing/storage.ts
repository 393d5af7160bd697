import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import manifest from '../../package.json' with { type: 'json' };
import { MIGRATIONS } from '../migrations/index.ts';
import type { Env } from '../platform/config.ts';
import { startServer } from '../server.ts';

const TEMPLATES = fileURLToPath(new URL('../../../../.cache/test-databases', import.meta.url));

export interface TestStorage {
  env: Env & { DATA_DIR: string };
  remove(): Promise<void>;
}

/** A migrated embedded database, made once: copying it is several times quicker. */
async function templateDatabase(): Promise<string> {
  const inputs = JSON.stringify([MIGRATIONS, manifest.dependencies]);
  const template = join(TEMPLATES, createHash('sha256').update(inputs).digest('hex').slice(0, 16));
  if (!existsSync(template)) {
    await mkdir(TEMPLATES, { recursive: true });
    const draft = await mkdtemp(join(TEMPLATES, 'draft-'));
    const server = await startServer({ PORT: '0', DATA_DIR: draft }, { features: [] });
    await server.stop();
    await rename(join(draft, 'database'), template).catch((error: unknown) => {
      if (!existsSync(template)) throw error;
    });
    await rm(draft, { recursive: true });
  }
  return template;
}

async function administer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and database: a new one on the PostgreSQL given, or else an embedded one. */
export async function createStorage(postgresUrl: string | undefined): Promise<TestStorage> {
  const dataDir = await mkdtemp(join(tmpdir(), 'terrain-test-'));
  const removeFolder = () => rm(dataDir, { recursive: true, force: true });
  if (!postgresUrl) {
    await cp(await templateDatabase(), join(dataDir, 'database'), { recursive: true });
    return { env: { DATA_DIR: dataDir }, remove: removeFolder };
  }

  const name = `test_${crypto.randomUUID().replaceAll('-', '')}`;
  await administer(postgresUrl, `create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return {
    env: { DATA_DIR: dataDir, DATABASE_URL: url.href },
    async remove() {
      await administer(postgresUrl, `drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
