import type { Pool } from 'pg';

/** Either kind of database, as a pool. Nothing connects before `start`. */
export interface Backend {
  pool: Pool;
  start(): Promise<void>;
  stop(): Promise<void>;
}
