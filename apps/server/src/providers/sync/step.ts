import type { Db } from '../../platform/schema.ts';
import { inRiderTransaction } from '../../rides/riderLock.ts';
import type { ProviderApi } from '../adapter/types.ts';
import type { Engine } from '../engine.ts';
import type { Purpose } from '../http/ledger.ts';
import { findLink } from '../links/queries.ts';
import type { Provider } from '../settings.ts';
import type { Link } from '../tables.ts';

/** What one short turn of a link's import works with. */
export interface Step {
  engine: Engine;
  link: Link;
  provider: Provider;
  api(purpose: Purpose): ProviderApi;
}

/** Saves a step's results, unless the rider relinked, disconnected or deleted rides meanwhile. */
export const commit = ({ engine, link }: Step, save: (trx: Db) => Promise<void>): Promise<void> =>
  inRiderTransaction(engine.db, link.userId, async (trx) => {
    if ((await findLink(trx, link.id))?.epoch === link.epoch) await save(trx);
  });
