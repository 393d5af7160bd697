import type { Kysely } from 'kysely';
import type { Pool } from 'pg';
import type { Decoder } from '../decoding/decoder.ts';
import type { Sources } from '../providers/sources.ts';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { Jobs } from './jobTypes.ts';
import type { Log } from './log.ts';
import type { Database } from './schema.ts';
import type { Secrets } from './secrets.ts';

/** What every feature is built from. The database is ready from `Feature.start` on. */
export interface Services {
  config: Config;
  db: Kysely<Database>;
  /** The connections under `db`, for libraries that speak to `pg`. */
  pool: Pool;
  jobs: Jobs;
  clock: Clock;
  log: Log;
  secrets: Secrets;
  sources: Sources;
  decoder: Decoder;
}
