import { createHash, randomUUID } from 'node:crypto';
import { STATUS_CODES } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { isSampleClient, type Fields } from '../../kit/client.ts';
import type { TokenPair } from '../../kit/grants.ts';
import type { Provider } from '../../kit/provider.ts';
import { Refused } from '../../kit/refused.ts';
import { authorized, fieldsOf } from '../../kit/serve.ts';
import { DAY_MS, type StandIn } from '../../kit/standIn.ts';
import { fitOf } from '../../rides/heldRide.ts';
import { Backfill } from './backfill.ts';
import { userIdOf } from './payloads.ts';
import { FILE_PATH, webhook } from './pushes.ts';

const TOKEN_LIFETIME_S = 86_400;
const REFRESH_LIFETIME_S = 7_775_998;
const PERMISSIONS = {
  ACTIVITY_EXPORT: 'Receive your activities',
  HISTORICAL_DATA_EXPORT: 'Receive your past activities',
};

const invalidGrant = (description: string): Refused =>
  new Refused(400, { error: 'invalid_grant', error_description: description });

function pairFor(fields: Fields, { grants, now }: StandIn): TokenPair {
  if (fields.grant_type === 'refresh_token') {
    const old = grants.byRefresh(fields.refresh_token);
    if (!old || now() - old.issuedAt > REFRESH_LIFETIME_S * 1000) {
      throw invalidGrant(`Invalid refresh token: ${fields.refresh_token}`);
    }
    return grants.rotate(old, TOKEN_LIFETIME_S);
  }
  const code = fields.grant_type === 'authorization_code' && grants.redeemCode(fields.code);
  if (!code || code.redirectUri !== fields.redirect_uri) throw invalidGrant('Invalid code');
  const verifier = fields.code_verifier ?? '';
  const challenge = createHash('sha256').update(verifier).digest('base64url');
  if (!/^[\w.~-]{43,128}$/.test(verifier) || challenge !== code.codeChallenge) {
    throw invalidGrant('Invalid code verifier');
  }
  return grants.issue(code, TOKEN_LIFETIME_S);
}

function userRoutes(app: FastifyInstance, standIn: StandIn, backfill: Backfill): void {
  for (const prefix of ['/partner-gateway/rest', '/wellness-api/rest']) {
    app.get(
      `${prefix}/user/id`,
      authorized(standIn, null, ({ athleteId }) => ({ userId: userIdOf(athleteId) })),
    );
    app.get(
      `${prefix}/user/permissions`,
      authorized(standIn, null, ({ token: { scopes } }) =>
        standIn.settings.garminPermissions === 'array' ? scopes : { permissions: scopes },
      ),
    );
    app.delete(
      `${prefix}/user/registration`,
      authorized(standIn, null, ({ athleteId, reply }) => {
        standIn.grants.revoke(athleteId);
        backfill.forget(athleteId);
        reply.raw.once(
          'finish',
          () => void standIn.outbox.announce({ kind: 'revoked', athleteId }),
        );
        return reply.code(204).send();
      }),
    );
  }
}

function routes(app: FastifyInstance, standIn: StandIn): void {
  const backfill = new Backfill(standIn);
  const spentFiles = new Set<string>();

  app.post('/di-oauth2-service/oauth/token', async (request) => {
    const fields = fieldsOf(request, 'form');
    if (!isSampleClient(fields)) throw new Refused(401, { error: 'invalid_client' });
    const pair = pairFor(fields, standIn);
    return {
      access_token: pair.access,
      token_type: 'bearer',
      expires_in: TOKEN_LIFETIME_S,
      refresh_token: pair.refresh,
      refresh_token_expires_in: REFRESH_LIFETIME_S,
      scope: 'PARTNER_WRITE PARTNER_READ CONNECT_READ CONNECT_WRITE',
      jti: randomUUID(),
    };
  });
  userRoutes(app, standIn, backfill);
  for (const type of ['activities', 'activityDetails'] as const) {
    app.get(`/wellness-api/rest/${type}`, () => {
      throw new Refused(400, { errorMessage: 'InvalidPullTokenException failure' });
    });
    app.get(
      `/wellness-api/rest/backfill/${type}`,
      authorized(standIn, null, (call) => {
        backfill.request(type, call);
        return call.reply.code(202).send();
      }),
    );
  }
  app.get(
    FILE_PATH,
    authorized(standIn, 'ACTIVITY_EXPORT', ({ athleteId, query, reply }) => {
      // The ping's token is the time at which it was sent.
      const ping = `${query.id}:${query.token}`;
      if (spentFiles.has(ping) || !(standIn.now() - Number(query.token) <= DAY_MS)) {
        throw standIn.refusal(410);
      }
      spentFiles.add(ping);
      return reply.type('application/octet-stream').send(fitOf(standIn.ride(athleteId, query.id)));
    }),
  );
}

const errorBody = (status: number): unknown => ({ errorMessage: STATUS_CODES[status] });

export const garmin: Provider = {
  name: 'Garmin Connect',
  holds: (position) => position % 5 === 0,
  athleteIdText: userIdOf,
  consent: {
    path: '/oauth2Confirm',
    required: ['response_type', 'code_challenge', 'code_challenge_method'],
    scopes: PERMISSIONS,
    asked: () => Object.keys(PERMISSIONS),
  },
  publishedQuota: [{ limit: 100, windowS: 60 }],
  quotaHeaders: () => ({}),
  errorBody,
  missingScope: () => new Refused(412, errorBody(412)),
  webhook,
  routes,
};
