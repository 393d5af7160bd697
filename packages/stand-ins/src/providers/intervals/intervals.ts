import { STATUS_CODES } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { isSampleClient, SAMPLE_CLIENT } from '../../kit/client.ts';
import type { Provider, ProviderEvent } from '../../kit/provider.ts';
import { Refused } from '../../kit/refused.ts';
import { authorized, fieldsOf, type ApiCall } from '../../kit/serve.ts';
import type { StandIn } from '../../kit/standIn.ts';
import { bikesOf } from '../../rides/bikes.ts';
import { wallTime } from '../../rides/figures.ts';
import { activityOf, isStub, streamsOf, streamTypesOf } from './activities.ts';

const [RIDES, SETTINGS] = ['ACTIVITY:READ', 'SETTINGS:READ'];
const CODE_LIFETIME_S = 120;

function activitiesBetween({ athleteId, query }: ApiCall, standIn: StandIn): object[] {
  const { oldest, newest = '9999', limit, fields } = query;
  if (!oldest || /Z|\+/.test(oldest + newest)) throw standIn.refusal(422);
  const wanted = fields?.split(',');
  return standIn
    .listed(athleteId)
    .map((ride) => ({ ride, local: wallTime(ride) }))
    .filter(({ local }) => local >= oldest && local.slice(0, newest.length) <= newest)
    .sort((a, b) => b.local.localeCompare(a.local))
    .slice(0, Number(limit) || undefined)
    .map(({ ride }) =>
      Object.fromEntries(
        Object.entries(activityOf(ride)).filter(
          ([key, value]) => !wanted || (wanted.includes(key) && value !== null),
        ),
      ),
    );
}

function routes(app: FastifyInstance, standIn: StandIn): void {
  const { grants } = standIn;
  const read = (path: string, scope: string, answer: (call: ApiCall) => unknown): unknown =>
    app.get(
      `/api/v1/${path}`,
      authorized(standIn, scope, (call) => {
        const { athlete = '0' } = call.params;
        if (athlete !== '0' && athlete !== `i${call.athleteId}`) throw standIn.refusal(403);
        return answer(call);
      }),
    );

  // Cloudflare turns away a client that does not name itself.
  app.addHook('onRequest', async (request, reply) => {
    if (
      /^(node|undici|)$/.test(request.headers['user-agent'] ?? '') &&
      request.url.includes('/api/')
    ) {
      return reply.code(403).type('text/html').send('<title>Attention Required!</title>');
    }
  });
  app.post('/api/oauth/token', async (request) => {
    const fields = fieldsOf(request, 'form');
    if (!isSampleClient(fields)) throw standIn.refusal(401);
    const code = grants.redeemCode(fields.code, CODE_LIFETIME_S);
    if (!code) throw standIn.refusal(400);
    grants.revoke(code.athleteId);
    return {
      token_type: 'Bearer',
      access_token: grants.issue(code, null).access,
      scope: code.scopes.join(','),
      athlete: { id: `i${code.athleteId}`, name: 'Sample Rider' },
    };
  });
  app.delete(
    '/api/v1/disconnect-app',
    authorized(standIn, null, ({ athleteId, reply }) => {
      grants.revoke(athleteId);
      return reply.send();
    }),
  );
  read('athlete/:athlete', SETTINGS, ({ athleteId }) => ({
    id: `i${athleteId}`,
    name: 'Sample Rider',
    timezone: 'Europe/Paris',
  }));
  read('athlete/:athlete/gear', SETTINGS, ({ athleteId }) => [
    ...bikesOf(standIn.library.ridesOf(athleteId)).map(({ id, name }) => ({
      id: `b${id}`,
      type: 'Bike',
      name,
      retired: null,
    })),
    { id: 'g1', type: 'Shoes', name: 'Old running shoes', retired: '2020-01-01' },
  ]);
  read('athlete/:athlete/activities', RIDES, (call) => activitiesBetween(call, standIn));
  read('activity/:id', RIDES, ({ athleteId, params }) =>
    activityOf(standIn.ride(athleteId, params.id)),
  );
  read('activity/:id/streams', RIDES, ({ athleteId, params, query }) => {
    const ride = standIn.ride(athleteId, params.id);
    const stored = streamTypesOf(ride) ?? [];
    const asked = query.types?.split(',');
    if (asked?.some((type) => !stored.includes(type))) throw standIn.refusal(422);
    return streamsOf(ride, asked ?? stored).map((series) =>
      !asked && series.type === 'watts' ? { ...series, type: 'raw_watts' } : series,
    );
  });
}

const RIDE_EVENTS = {
  created: ['ACTIVITY_UPLOADED', 'ACTIVITY_ANALYZED'],
  updated: ['ACTIVITY_UPDATED'],
  deleted: ['ACTIVITY_DELETED'],
};

function eventsOf(event: ProviderEvent): object[] {
  if (!('ride' in event)) {
    const scope = event.kind === 'scopes' ? event.scopes.join(',') : '';
    return [{ type: 'APP_SCOPE_CHANGED', scope, deauthorized: event.kind === 'revoked' }];
  }
  if (isStub(event.ride)) return [];
  return RIDE_EVENTS[event.kind].map((type) => ({ type, activity: { id: `i${event.ride.id}` } }));
}

const errorBody = (status: number): unknown => ({
  status,
  error: status === 403 ? 'Access denied' : STATUS_CODES[status],
});

export const intervals: Provider = {
  name: 'Intervals.icu',
  holds: (position) => position % 2 === 0,
  athleteIdText: (athleteId) => `i${athleteId}`,
  rideIdText: ({ id }) => `i${id}`,
  consent: {
    path: '/oauth/authorize',
    required: ['scope'],
    scopes: { [RIDES]: 'See your activities', [SETTINGS]: 'See your settings and bikes' },
    asked: ({ scope = '' }) => scope.split(','),
    deniesWithoutState: true,
  },
  publishedQuota: [
    { limit: 10, windowS: 1 },
    { limit: 2500, windowS: 900 },
    { limit: 5000, windowS: 86_400 },
  ],
  quotaHeaders({ quota }, waitS) {
    const windows = quota.usage(2);
    return {
      'X-RateLimit-Limit': windows.map(({ limit }) => limit).join(','),
      'X-RateLimit-Remaining': windows.map(({ remaining }) => remaining).join(','),
      ...(waitS > 0 && { 'Retry-After': String(waitS) }),
    };
  },
  errorBody,
  missingScope: () => new Refused(403, errorBody(403)),
  webhook: {
    path: '/webhooks/intervals',
    deadlineMs: 10_000,
    attempts: 9,
    accepts: (status) => status >= 200 && status < 300,
    secret: SAMPLE_CLIENT.webhookSecret,
    bodies(happened, { settings, now }, secret) {
      const timestamp = new Date(now()).toISOString().replace('Z', '+00:00');
      const events = happened.flatMap((event) =>
        [...(settings.noise ? [{ type: 'TEST' }] : []), ...eventsOf(event)].map((details) => ({
          athlete_id: `i${event.athleteId}`,
          timestamp,
          ...details,
        })),
      );
      return events.length ? [{ secret, events }] : [];
    },
  },
  routes,
};
