import type { LinkProblem, Permission } from '@terrain/contract';
import { Wait, type ProviderFault } from '../adapter/fault.ts';
import { fromNow, HOUR_MS, MINUTE_MS, SECOND_MS, type Engine } from '../engine.ts';
import type { LinkChanges } from '../links/queries.ts';
import type { Link } from '../tables.ts';

/** With a pause that doubles from a second, the rider hears of an outage after about a minute. */
const FAILED_STEPS_BEFORE_ERROR = 7;
const REFUSED_RETRY_MS = 15 * MINUTE_MS;

export const UNTROUBLED = {
  problem: null,
  problemSince: null,
  failedSteps: 0,
  resumesAt: null,
} as const;

export const permissionColumns = (
  missingPermissions: Permission[],
): Pick<Link, 'missingPermissions' | 'problem'> => ({
  missingPermissions,
  problem: missingPermissions.includes('rides') ? 'permission-missing' : null,
});

interface Setback {
  changes: LinkChanges;
  /** Null when only the rider can mend it, by linking again. */
  retryAt: Date | null;
}

/** What a step's error means for its link. */
export function setbackOf(engine: Engine, link: Link, error: ProviderFault | Wait): Setback {
  if (error instanceof Wait) return { changes: {}, retryAt: error.until };
  const having = (problem: LinkProblem): LinkChanges => ({
    problem,
    problemSince: link.problem === problem ? link.problemSince : engine.clock.now(),
  });

  switch (error.kind) {
    case 'revoked':
      return { changes: { ...having('access-revoked'), tokensEnc: null }, retryAt: null };
    case 'permission':
      return {
        changes: { ...permissionColumns(['rides']), isAccessCheckDue: false },
        retryAt: null,
      };
    case 'service-refused':
      return { changes: having('service-refused'), retryAt: fromNow(engine, REFUSED_RETRY_MS) };
    default: {
      const failedSteps = link.failedSteps + 1;
      const isTold = failedSteps >= FAILED_STEPS_BEFORE_ERROR && !link.problem;
      return {
        changes: { failedSteps, ...(isTold && having('provider-failing')) },
        retryAt: fromNow(engine, Math.min(2 ** link.failedSteps * SECOND_MS, HOUR_MS)),
      };
    }
  }
}
