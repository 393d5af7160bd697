import { createHmac } from 'node:crypto';
import { STATUS_CODES } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { isSampleClient, SAMPLE_CLIENT } from '../../kit/client.ts';
import { batchesOf, pageOf } from '../../kit/paging.ts';
import type { Provider } from '../../kit/provider.ts';
import { Refused } from '../../kit/refused.ts';
import { authorized, fieldsOf, type ApiCall } from '../../kit/serve.ts';
import type { StandIn } from '../../kit/standIn.ts';
import { itemOf, pinsAround, stamp, tripOf, tripRow } from './trips.ts';

const NOTIFICATIONS_PER_POST = 100;

function oauthRoutes(app: FastifyInstance, { grants, now }: StandIn): void {
  app.post('/oauth/token.json', async (request) => {
    const fields = fieldsOf(request, 'json');
    if (!isSampleClient(fields)) throw new Refused(401, { error: 'invalid_client' });
    const code = fields.grant_type === 'authorization_code' && grants.redeemCode(fields.code);
    if (!code || code.redirectUri !== fields.redirect_uri) {
      throw new Refused(400, {
        error: 'invalid_grant',
        error_description: 'The grant is invalid.',
      });
    }
    return {
      access_token: grants.issue(code, null).access,
      token_type: 'Bearer',
      scope: 'user',
      created_at: Math.floor(now() / 1000),
      user_id: code.athleteId,
    };
  });
  app.post('/oauth/revoke.json', async (request) => {
    const fields = fieldsOf(request, 'json');
    if (!isSampleClient(fields)) throw new Refused(401, { error: 'invalid_client' });
    const pair = grants.live(fields.token);
    if (pair) grants.revoke(pair.athleteId);
    return {};
  });
}

function changesSince({ athleteId, query }: ApiCall, standIn: StandIn): object {
  const since = Date.parse(query.since ?? '');
  if (Number.isNaN(since)) throw standIn.refusal(400);
  const live = standIn.library.ridesOf(athleteId);
  const deleted = new Set(standIn.library.deletedOf(athleteId));
  const items = [...live, ...deleted]
    .filter((ride) => ride.updatedAt >= since)
    .sort((a, b) => a.updatedAt - b.updatedAt)
    .map((ride) => {
      const action = ride.createdAt >= since ? 'created' : 'updated';
      return {
        ...itemOf(ride, deleted.has(ride) ? 'deleted' : action),
        datetime: stamp(ride.updatedAt),
      };
    });
  const now = stamp(standIn.now()).replace('Z', '+00:00');
  const pins = standIn.settings.noise ? live.slice(0, 1).flatMap(pinsAround) : [];
  return {
    items: [...items, ...pins.map((pin) => ({ ...pin, datetime: now }))],
    meta: {
      rwgps_datetime: now,
      next_sync_url: `https://ridewithgps.com/api/v1/sync.json?since=${encodeURIComponent(now)}`,
    },
  };
}

function routes(app: FastifyInstance, standIn: StandIn): void {
  const read = (path: string, answer: (call: ApiCall) => unknown): unknown =>
    app.get(`/api/v1/${path}`, authorized(standIn, 'user', answer));

  oauthRoutes(app, standIn);
  read('users/current.json', ({ athleteId }) => ({
    user: { id: athleteId, name: 'Sample Rider' },
  }));
  read('trips.json', ({ athleteId, query }) => {
    const all = standIn.listed(athleteId).sort((a, b) => b.updatedAt - a.updatedAt);
    const asked = { page: query.page, size: query.page_size };
    const { rows, page, size, pageCount } = pageOf(all, asked, { usual: 20, least: 20, most: 200 });
    const nextUrl = `https://ridewithgps.com/api/v1/trips.json?page=${page + 1}`;
    const pagination = {
      record_count: all.length,
      page_count: pageCount,
      page_size: size,
      next_page_url: page < pageCount ? nextUrl : null,
    };
    return { trips: rows.map(tripRow), meta: { pagination } };
  });
  read('trips/:id.json', ({ athleteId, params }) => ({
    trip: tripOf(standIn.ride(athleteId, params.id), standIn.settings),
  }));
  read('sync.json', (call) => changesSince(call, standIn));
}

const errorBody = (status: number): unknown => ({ error: STATUS_CODES[status] });

export const rideWithGps: Provider = {
  name: 'Ride with GPS',
  holds: (position) => position % 3 === 0,
  consent: {
    path: '/oauth/authorize',
    required: ['response_type'],
    scopes: { user: 'Use your account' },
    asked: () => ['user'],
  },
  publishedQuota: [],
  quotaHeaders: () => ({}),
  errorBody,
  missingScope: () => new Refused(403, errorBody(403)),
  webhook: {
    path: '/webhooks/ridewithgps',
    deadlineMs: 1000,
    attempts: 1,
    accepts: (status) => status === 200,
    secret: SAMPLE_CLIENT.clientSecret,
    headers: (body, _standIn, secret) => ({
      'x-rwgps-signature': createHmac('sha256', secret).update(body).digest('hex'),
      'x-rwgps-api-key': SAMPLE_CLIENT.clientId,
    }),
    bodies(events, { settings }) {
      const items = events.flatMap((event) =>
        'ride' in event
          ? [itemOf(event.ride, event.kind), ...(settings.noise ? pinsAround(event.ride) : [])]
          : [],
      );
      return batchesOf(items, NOTIFICATIONS_PER_POST).map((notifications) => ({ notifications }));
    },
  },
  routes,
};
