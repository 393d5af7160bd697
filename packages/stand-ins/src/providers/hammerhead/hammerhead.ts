import { createHmac } from 'node:crypto';
import { STATUS_CODES } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { isSampleClient, SAMPLE_CLIENT } from '../../kit/client.ts';
import { pageOf } from '../../kit/paging.ts';
import type { Provider } from '../../kit/provider.ts';
import { Refused } from '../../kit/refused.ts';
import { authorized, fieldsOf, type ApiCall } from '../../kit/serve.ts';
import type { StandIn } from '../../kit/standIn.ts';
import { rounded } from '../../rides/figures.ts';
import { elapsedOf, fitOf, type HeldRide } from '../../rides/heldRide.ts';

const SCOPE = 'activity:read';
const TOKEN_LIFETIME_S = 52_000;
const UPLOADED_AFTER_MS = 3 * 3_600_000;

const invalidRequest = (): Refused => new Refused(401, 'invalid_auth_request');

const rideIdText = ({ id, athleteId }: HeldRide): string =>
  `${athleteId}.activity.0b6f2c1e-7a44-4d0e-9c55-${id.toString(16).slice(-12).padStart(12, '0')}`;

const uploadedAt = (ride: HeldRide): string =>
  new Date(ride.summary.startAt.getTime() + UPLOADED_AFTER_MS).toISOString();

const rowOf = (ride: HeldRide): object => ({
  id: rideIdText(ride),
  name: ride.summary.name ?? undefined,
  createdAt: uploadedAt(ride),
  duration: elapsedOf(ride) * 1000,
  distance: rounded(ride.summary.distanceM, 1),
});

function oauthRoutes(app: FastifyInstance, { grants }: StandIn): void {
  app.post('/v1/auth/oauth/token', async (request) => {
    const fields = fieldsOf(request, 'form');
    if (!isSampleClient(fields)) throw invalidRequest();
    const old = fields.grant_type === 'refresh_token' && grants.byRefresh(fields.refresh_token);
    const code = fields.grant_type === 'authorization_code' && grants.redeemCode(fields.code);
    const pair = old
      ? grants.rotate(old, TOKEN_LIFETIME_S)
      : code && code.redirectUri === fields.redirect_uri && grants.issue(code, TOKEN_LIFETIME_S);
    if (!pair) throw invalidRequest();
    return {
      token_type: 'Bearer',
      access_token: pair.access,
      refresh_token: pair.refresh,
      expires_in: TOKEN_LIFETIME_S,
      user_id: old ? undefined : String(pair.athleteId),
    };
  });
  app.post('/v1/auth/oauth/deauthorize', async (request, reply) => {
    const fields = fieldsOf(request, 'form');
    const pair = grants.live(fields.token);
    if (!isSampleClient(fields) || !pair) throw invalidRequest();
    grants.revoke(pair.athleteId);
    return reply.send();
  });
}

function routes(app: FastifyInstance, standIn: StandIn): void {
  const askedBefore = new Set<number>();
  const read = (path: string, answer: (call: ApiCall) => unknown): unknown =>
    app.get(`/v1/api/activities${path}`, authorized(standIn, SCOPE, answer));

  oauthRoutes(app, standIn);
  read('', ({ athleteId, query }) => {
    const all = standIn
      .listed(athleteId)
      .filter((ride) => ride.sport === 'ride' && uploadedAt(ride) >= (query.startDate ?? ''));
    if (standIn.settings.hammerheadOrder === 'oldest') all.reverse();
    const asked = { page: query.page, size: query.perPage };
    const { rows, page, size, pageCount } = pageOf(all, asked, { usual: 10, most: 100 });
    return {
      totalItems: all.length,
      totalPages: pageCount,
      perPage: size,
      currentPage: page,
      data: rows.map(rowOf),
    };
  });
  read('/:id', ({ athleteId, params }) => {
    const ride = standIn.ride(athleteId, params.id);
    return {
      ...rowOf(ride),
      activityType: ride.summary.kind === 'ebike' ? 'EBIKE' : 'RIDE',
      description: '',
      polyline: ride.summary.polyline ?? undefined,
      updatedAt: new Date(ride.updatedAt).toISOString(),
    };
  });
  read('/:id/file', ({ athleteId, params, reply }) => {
    const ride = standIn.ride(athleteId, params.id);
    if (ride.quirks.includes('lateFile') && !askedBefore.has(ride.id)) {
      askedBefore.add(ride.id);
      throw standIn.refusal(404);
    }
    return reply.type('application/vnd.ant.fit').send(fitOf(ride));
  });
}

export const hammerhead: Provider = {
  name: 'Hammerhead',
  holds: (position) => position % 4 === 0,
  rideIdText,
  consent: {
    path: '/v1/auth/oauth/authorize',
    required: ['response_type', 'scope', 'state'],
    scopes: { [SCOPE]: 'See your rides' },
    asked: ({ scope = '' }) => scope.split(' '),
  },
  publishedQuota: [],
  quotaHeaders: (_standIn, waitS): Record<string, string> =>
    waitS ? { 'Retry-After': String(waitS) } : {},
  // No error body is documented, so these are not even JSON.
  errorBody: (status) => STATUS_CODES[status],
  missingScope: () => new Refused(401, 'Insufficient Scope'),
  webhook: {
    path: '/webhooks/hammerhead',
    deadlineMs: 10_000,
    attempts: 1,
    accepts: (status) => status === 200,
    secret: SAMPLE_CLIENT.webhookSecret,
    headers: (body, { settings }, secret) => ({
      'X-Hmac-Signature': createHmac('sha256', secret)
        .update(body)
        .digest(settings.hammerheadSignature),
    }),
    bodies: (events, { grants }) =>
      events.flatMap((event) =>
        event.kind === 'created' &&
        event.ride.sport === 'ride' &&
        grants.allows(event.athleteId, SCOPE)
          ? { activityId: rideIdText(event.ride), userId: String(event.athleteId) }
          : [],
      ),
  },
  routes,
};
