import type { FastifyInstance } from 'fastify';
import { SAMPLE_CLIENT, type Fields } from './client.ts';
import { consentPage } from './consentPage.ts';
import { Refused } from './refused.ts';
import type { StandIn } from './standIn.ts';

/**
 * The authorization page. Beside the provider's own parameters it takes `sample_rider`, which
 * picks the athlete, and the page's answer: `approve=1` with an optional `grant`, or `deny=1`.
 */
export function consentRoute(app: FastifyInstance, standIn: StandIn): void {
  const { name, consent } = standIn.provider;

  app.get(consent.path, async (request, reply) => {
    const { approve, deny, grant, ...query } = request.query as Fields;
    const fault = faultOf(query, ['client_id', 'redirect_uri', ...consent.required]);
    if (fault) throw new Refused(400, { error: 'invalid_request', error_description: fault });
    const asked = consent.asked(query);
    const unknown = asked.find((scope) => !Object.hasOwn(consent.scopes, scope));
    if (unknown) throw new Refused(400, { error: 'invalid_scope', error_description: unknown });

    if (!approve && !deny) {
      const scopes = asked.map((scope) => ({ scope, meaning: consent.scopes[scope] }));
      return reply.type('text/html; charset=utf-8').send(consentPage(name, scopes, query));
    }

    const redirectUri = String(query.redirect_uri);
    const back = new URL(redirectUri);
    if (query.state && !(deny && consent.deniesWithoutState)) {
      back.searchParams.set('state', query.state);
    }
    if (deny) {
      back.searchParams.set('error', 'access_denied');
      return reply.redirect(back.href);
    }
    // Several ticked boxes arrive as an array, which reads the same as a comma list.
    const scopes = asked.filter((scope) =>
      String(grant ?? scope)
        .split(',')
        .includes(scope),
    );
    const code = standIn.grants.issueCode({
      athleteId: standIn.athleteOf(query.sample_rider ?? ''),
      scopes,
      consentedAt: standIn.now(),
      redirectUri,
      codeChallenge: query.code_challenge,
    });
    for (const [key, value] of Object.entries({ code, ...consent.redirectExtras?.(scopes) })) {
      back.searchParams.set(key, value);
    }
    return reply.redirect(back.href);
  });
}

function faultOf(query: Fields, required: string[]): string | null {
  const missing = required.find((key) => !query[key]);
  if (missing) return `${missing} is missing`;
  if (query.client_id !== SAMPLE_CLIENT.clientId) return 'client_id is unknown';
  if (!URL.canParse(String(query.redirect_uri))) return 'redirect_uri is not an address';
  if ((query.response_type ?? 'code') !== 'code') return 'response_type must be code';
  if ((query.code_challenge_method ?? 'S256') !== 'S256') return 'only S256 is supported';
  return null;
}
