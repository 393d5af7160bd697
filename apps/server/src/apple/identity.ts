import type { ParsedInput } from '@terrain/contract';
import type { Identity } from '../accounts/sessions.ts';
import { Refusal } from '../platform/refusal.ts';
import type { Services } from '../platform/services.ts';
import { tidyText } from '../rides/tidySummary.ts';

const NAMED_RIDER = 'rider:';

/** Local mode's sign-in: any token is the fixed rider, and `rider:NAME` a rider of that name. */
function standInIdentity(token: string): Identity {
  const name = token.startsWith(NAMED_RIDER) ? tidyText(token.slice(NAMED_RIDER.length)) : null;
  return { appleSub: `stand-in:${name ?? ''}`, displayName: name ?? 'Local rider' };
}

export async function verifyIdentity(
  { config }: Services,
  { identityToken }: ParsedInput<'signIn'>['body'],
): Promise<Identity> {
  if (config.mode === 'local') return standInIdentity(identityToken);
  throw new Refusal('sign-in-refused', 'Apple did not vouch for this token');
}
