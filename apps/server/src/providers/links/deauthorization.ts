import type { ProviderId } from '@terrain/contract';
import type { Job } from '../../platform/jobTypes.ts';
import type { Db } from '../../platform/schema.ts';
import type { Services } from '../../platform/services.ts';
import { isFault, unless } from '../adapter/fault.ts';
import type { Engine } from '../engine.ts';
import { refreshTokens, withdrawGrant } from '../http/grantCalls.ts';
import { isDueForRefresh, openTokens, sealTokens } from './sealing.ts';

/** It names no rider and no athlete, as it outlives a deleted account. */
interface Deauthorization {
  provider: ProviderId;
  tokensEnc: string;
  isRefreshed?: true;
}

/** About a week of retries. */
export const deauthorizeJob: Job<Deauthorization> = { name: 'deauthorize', retryLimit: 700 };

export async function queueDeauthorization(
  { jobs }: Services,
  trx: Db,
  provider: ProviderId,
  tokensEnc: string | null,
): Promise<void> {
  if (tokensEnc) await jobs.send(deauthorizeJob, { provider, tokensEnc }, { trx });
}

export async function deauthorize(engine: Engine, job: Deauthorization): Promise<void> {
  const provider = engine.providers[job.provider];
  if (provider.mode === 'unavailable') return;
  const tokens = openTokens(engine, job.tokensEnc);
  if (!isDueForRefresh(engine, tokens)) {
    try {
      return await withdrawGrant(provider, tokens);
    } catch (error) {
      if (!isFault(error, 'unauthorized', 'revoked', 'revoked-or-refused', 'missing')) throw error;
      if (job.isRefreshed) return;
    }
  }
  const fresh = await unless(
    ['revoked', 'revoked-or-refused'],
    refreshTokens(provider, tokens, engine.clock.now()),
  );
  // The fresh tokens go into a job of their own, as a retry of this one would lack them.
  if (fresh) {
    const tokensEnc = sealTokens(engine, fresh);
    await engine.jobs.send(deauthorizeJob, { ...job, tokensEnc, isRefreshed: true });
  }
}
