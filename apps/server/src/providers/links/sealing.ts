import type { Services } from '../../platform/services.ts';
import type { IssuedTokens } from '../http/grantCalls.ts';
import type { Link } from '../tables.ts';

export const openTokens = ({ secrets }: Services, tokensEnc: string): IssuedTokens =>
  JSON.parse(secrets.open(tokensEnc)) as IssuedTokens;

export const sealTokens = ({ secrets }: Services, tokens: IssuedTokens): string =>
  secrets.seal(JSON.stringify(tokens));

/** The columns of a link that has just been given these tokens. */
export const tokenColumns = (
  services: Services,
  tokens: IssuedTokens,
): { tokensEnc: string } & Pick<Link, 'refreshedAt' | 'refreshLeaseUntil'> => ({
  tokensEnc: sealTokens(services, tokens),
  refreshedAt: services.clock.now(),
  refreshLeaseUntil: null,
});

export const isDueForRefresh = ({ clock }: Services, { refreshAtMs }: IssuedTokens): boolean =>
  refreshAtMs !== null && refreshAtMs <= clock.now().getTime();
