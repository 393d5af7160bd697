import { STATUS_CODES } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { isSampleClient, SAMPLE_CLIENT, type Fields } from '../../kit/client.ts';
import { pageOf } from '../../kit/paging.ts';
import type { Provider } from '../../kit/provider.ts';
import { Refused } from '../../kit/refused.ts';
import { authorized, fieldsOf, type ApiCall } from '../../kit/serve.ts';
import { DAY_MS, type StandIn } from '../../kit/standIn.ts';
import type { HeldRide } from '../../rides/heldRide.ts';
import { metricsOf, summaryOf, workoutOf } from './workouts.ts';

const TOKEN_LIFETIME_S = 7200;
const MOST_TOKENS = 10;
const PURGE_AFTER_MS = 60 * DAY_MS;

function tokenRoute(app: FastifyInstance, standIn: StandIn): void {
  const { grants } = standIn;
  app.post('/oauth/token', async (request) => {
    const fields = { ...(request.query as Fields), ...fieldsOf(request, 'form') };
    if (!isSampleClient(fields)) throw new Refused(401, { error: 'invalid_client' });
    grants.drop((pair) => standIn.now() - pair.issuedAt > PURGE_AFTER_MS);

    const code = fields.grant_type === 'authorization_code' && grants.redeemCode(fields.code);
    const from =
      (code && code.redirectUri === fields.redirect_uri && code) ||
      (fields.grant_type === 'refresh_token' && grants.byRefresh(fields.refresh_token));
    if (!from) throw new Refused(400, { error: 'invalid_grant' });
    if (grants.of(from.athleteId).length >= MOST_TOKENS) {
      throw new Refused(400, {
        error: 'Too many unrevoked access tokens exist for this app and user. Revoke one first.',
      });
    }
    const pair = grants.issue(from, TOKEN_LIFETIME_S);
    return { access_token: pair.access, refresh_token: pair.refresh, expires_in: TOKEN_LIFETIME_S };
  });
}

function routes(app: FastifyInstance, standIn: StandIn): void {
  const read = (path: string, scope: string, answer: (call: ApiCall) => unknown): unknown =>
    app.get(
      path,
      authorized(standIn, scope, (call) => {
        if (!call.token.scopes.includes('user_read')) throw standIn.refusal(403);
        if (standIn.settings.appSuspended) throw standIn.refusal(422);
        return answer(call);
      }),
    );
  const withSummary = (ride: HeldRide): object => ({
    ...workoutOf(ride),
    workout_summary: summaryOf(ride, standIn),
  });

  tokenRoute(app, standIn);
  app.delete(
    '/v1/permissions',
    authorized(standIn, null, ({ athleteId }) => {
      standIn.grants.revoke(athleteId);
      return { success: 'Application access has been revoked' };
    }),
  );
  read('/v1/user', 'user_read', ({ athleteId }) => ({
    id: athleteId,
    first: 'Sample',
    last: 'Rider',
    weight: '72.0',
    height: '1.78',
  }));
  read('/v1/workouts', 'workouts_read', ({ athleteId, query }) => {
    const all = standIn.listed(athleteId);
    const asked = { page: query.page, size: query.per_page };
    const { rows, page, size } = pageOf(all, asked, { usual: 30, most: 100 });
    return {
      workouts: rows.map(withSummary),
      total: all.length,
      page,
      per_page: size,
      order: 'descending',
      sort: 'starts',
    };
  });
  read('/v1/workouts/:id', 'workouts_read', ({ athleteId, params }) =>
    withSummary(standIn.ride(athleteId, params.id)),
  );
  read('/v1/workouts/:id/workout_summary', 'workouts_read', ({ athleteId, params }) => {
    const summary = summaryOf(standIn.ride(athleteId, params.id), standIn);
    if (!summary) throw standIn.refusal(404);
    return summary;
  });
}

const errorBody = (status: number): unknown => ({ error: STATUS_CODES[status] });

export const wahoo: Provider = {
  name: 'Wahoo',
  holds: (position) => position % 3 !== 2,
  consent: {
    path: '/oauth/authorize',
    required: ['response_type', 'scope'],
    scopes: {
      user_read: 'See your profile',
      workouts_read: 'See your workouts',
      offline_data: 'Receive new workouts',
    },
    asked: ({ scope = '' }) => scope.split(' '),
  },
  publishedQuota: [
    { limit: 200, windowS: 300 },
    { limit: 1000, windowS: 3600 },
    { limit: 5000, windowS: 86_400 },
  ],
  quotaHeaders({ quota }, waitS) {
    const dayFirst = quota.usage(3).reverse();
    return {
      'X-RateLimit-Limit': dayFirst.map(({ limit }) => limit).join(', '),
      'X-RateLimit-Remaining': dayFirst.map(({ remaining }) => remaining).join(', '),
      'X-RateLimit-Reset': String(waitS),
    };
  },
  errorBody,
  missingScope: () => new Refused(403, errorBody(403)),
  webhook: {
    path: '/webhooks/wahoo',
    deadlineMs: 30_000,
    attempts: 5,
    accepts: (status) => status === 200,
    secret: SAMPLE_CLIENT.webhookSecret,
    bodies: (events, standIn, secret) =>
      events.flatMap((event) => {
        if (event.kind !== 'created' && event.kind !== 'updated') return [];
        const { athleteId, ride } = event;
        if (ride.quirks.includes('planned')) return [];
        if (!standIn.grants.allows(athleteId, 'offline_data')) return [];
        return {
          event_type: 'workout_summary',
          webhook_token: secret,
          user: { id: athleteId },
          workout_summary: { ...metricsOf(ride, standIn), workout: workoutOf(ride) },
        };
      }),
  },
  routes,
};
