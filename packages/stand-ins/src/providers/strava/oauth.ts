import type { FastifyInstance } from 'fastify';
import { SAMPLE_CLIENT, type Fields } from '../../kit/client.ts';
import type { TokenPair } from '../../kit/grants.ts';
import { Refused } from '../../kit/refused.ts';
import { fieldsOf } from '../../kit/serve.ts';
import type { StandIn } from '../../kit/standIn.ts';
import { refused } from './errors.ts';

const TOKEN_LIFETIME_S = 21_600;
const RENEWED_WITHIN_MS = 3_600_000;

export function checkClient({ client_id, client_secret }: Fields): void {
  if (client_id !== SAMPLE_CLIENT.clientId)
    throw refused(400, 'Application', 'client_id', 'invalid');
  if (client_secret !== SAMPLE_CLIENT.clientSecret)
    throw refused(401, 'Application', '', 'invalid');
}

export function oauthRoutes(app: FastifyInstance, standIn: StandIn): void {
  const { grants, now } = standIn;
  const tokensOf = ({ access, refresh, expiresAt }: TokenPair): object => ({
    token_type: 'Bearer',
    access_token: access,
    refresh_token: refresh,
    expires_at: Math.floor(Number(expiresAt) / 1000),
    expires_in: Math.round((Number(expiresAt) - now()) / 1000),
  });

  app.post('/oauth/token', async (request) => {
    const fields = fieldsOf(request, 'form');
    checkClient(fields);
    if (fields.grant_type === 'refresh_token') {
      const pair = grants.byRefresh(fields.refresh_token);
      if (!pair) throw refused(400, 'RefreshToken', 'refresh_token', 'invalid');
      const isFresh = Number(pair.expiresAt) - now() > RENEWED_WITHIN_MS;
      return tokensOf(isFresh ? pair : grants.rotate(pair, TOKEN_LIFETIME_S));
    }
    const code = fields.grant_type === 'authorization_code' && grants.redeemCode(fields.code);
    if (!code) throw refused(400, 'AuthorizationCode', 'code', 'invalid');
    if (standIn.settings.stravaAthleteCapReached) {
      throw new Refused(403, { message: 'Limit of connected athletes exceeded', errors: [] });
    }
    const athlete = { id: code.athleteId, firstname: 'Sample', lastname: 'Rider' };
    return { ...tokensOf(grants.issue(code, TOKEN_LIFETIME_S)), athlete };
  });

  app.post('/oauth/revoke', async (request, reply) => {
    const basic = request.headers.authorization?.replace(/^Basic /, '') ?? '';
    const [client_id, client_secret] = Buffer.from(basic, 'base64').toString().split(':');
    checkClient({ client_id, client_secret });
    const pair = grants.byEither(fieldsOf(request, 'form').token);
    if (pair) grants.revoke(pair.athleteId);
    return reply.send();
  });
}
