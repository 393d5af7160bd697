import type { FaultKind } from './fault.ts';
import type { Consent, Credentials, GrantRequest, Tokens } from './types.ts';

export const clientFields = (client: Credentials): Record<string, string> => ({
  client_id: client.clientId,
  client_secret: client.clientSecret,
});

export const exchangeFields = (client: Credentials, consent: Consent): Record<string, string> => ({
  ...clientFields(client),
  grant_type: 'authorization_code',
  code: consent.code,
  redirect_uri: consent.redirectUri,
});

export const exchangeByForm = (client: Credentials, consent: Consent): GrantRequest => ({
  form: exchangeFields(client, consent),
});

export const refreshByForm = (client: Credentials, refreshToken: string): GrantRequest => ({
  form: { ...clientFields(client), grant_type: 'refresh_token', refresh_token: refreshToken },
});

export const deauthorizeByDelete = (_client: Credentials, tokens: Tokens): GrantRequest => ({
  method: 'DELETE',
  authorization: `Bearer ${tokens.accessToken}`,
});

/** The error codes of RFC 6749, section 5.2. */
export function standardGrantFault(status: number, body: string): FaultKind | undefined {
  if (status !== 400 && status !== 401) return undefined;
  if (body.includes('invalid_client')) return 'service-refused';
  return body.includes('invalid_grant') ? 'revoked' : undefined;
}
