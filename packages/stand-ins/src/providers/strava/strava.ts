import type { FastifyInstance } from 'fastify';
import { pageOf } from '../../kit/paging.ts';
import type { Provider } from '../../kit/provider.ts';
import { authorized, type ApiCall } from '../../kit/serve.ts';
import type { StandIn } from '../../kit/standIn.ts';
import { bikeOf, bikesOf, type Bike } from '../../rides/bikes.ts';
import { startS } from '../../rides/figures.ts';
import { isManual } from '../../rides/heldRide.ts';
import { activityOf, streamsOf } from './activities.ts';
import { effortsOf, jsonWithLongIds, segmentOf, segmentPolyline } from './efforts.ts';
import { errorBody, refused } from './errors.ts';
import { oauthRoutes } from './oauth.ts';
import { subscriptionRoutes, webhook } from './subscriptions.ts';

const RIDES = 'activity:read_all';

const gearOf = ({ id, name }: Bike): { id: string; name: string; retired: boolean } => ({
  id: `b${id}`,
  name,
  retired: false,
});

function apiRoutes(app: FastifyInstance, standIn: StandIn): void {
  const { library } = standIn;
  const read = (path: string, scope: string | null, answer: (call: ApiCall) => unknown): unknown =>
    app.get(
      path,
      authorized(standIn, scope, (call) => {
        if (standIn.settings.appSuspended) throw standIn.refusal(403);
        return answer(call);
      }),
    );

  subscriptionRoutes(app, standIn);
  read('/athlete', null, ({ athleteId, token }) => ({
    id: athleteId,
    firstname: 'Sample',
    lastname: 'Rider',
    ...(token.scopes.includes('profile:read_all') && {
      weight: 72,
      ftp: null,
      bikes: bikesOf(library.ridesOf(athleteId)).map(gearOf),
    }),
  }));
  read('/athlete/activities', RIDES, ({ athleteId, query }) => {
    const [after, before] = [Number(query.after ?? -Infinity), Number(query.before ?? Infinity)];
    const all = standIn
      .listed(athleteId)
      .filter((ride) => startS(ride) > after && startS(ride) < before);
    if (query.after && !query.before) all.reverse();
    const asked = { page: query.page, size: query.per_page };
    return pageOf(all, asked, { usual: 30, most: 200 }).rows.map(activityOf);
  });
  read('/activities/:id', RIDES, ({ athleteId, params, reply }) => {
    const ride = standIn.ride(athleteId, params.id);
    const bike = bikeOf(ride);
    const polyline = ride.summary.polyline ?? '';
    reply.type('application/json');
    return jsonWithLongIds({
      ...activityOf(ride),
      map: { polyline, summary_polyline: polyline },
      gear: bike ? gearOf(bike) : undefined,
      segment_efforts: effortsOf(ride),
    });
  });
  read('/activities/:id/streams', RIDES, ({ athleteId, params, query }) => {
    const ride = standIn.ride(athleteId, params.id);
    if (isManual(ride)) throw standIn.refusal(404);
    const streams = streamsOf(ride.stream(), query.keys?.split(',') ?? []);
    return query.key_by_type === 'true'
      ? Object.fromEntries(streams)
      : streams.map(([type, series]) => ({ type, ...series }));
  });
  read('/segments/:id', null, ({ athleteId, params }) => {
    for (const ride of library.ridesOf(athleteId).filter(({ passes }) => passes)) {
      const stream = ride.stream();
      const pass = ride.passes?.(stream).find(({ segmentId }) => String(segmentId) === params.id);
      if (pass)
        return { ...segmentOf(stream, pass), map: { polyline: segmentPolyline(stream, pass) } };
    }
    throw refused(404, 'Segment', 'id', 'not found');
  });
  read('/gear/:id', null, ({ athleteId, params }) => {
    const gear = bikesOf(library.ridesOf(athleteId)).map(gearOf);
    const found = gear.find(({ id }) => id === params.id);
    if (!found) throw refused(404, 'Gear', 'id', 'not found');
    return found;
  });
}

export const strava: Provider = {
  name: 'Strava',
  holds: () => true,
  consent: {
    path: '/oauth/authorize',
    required: ['response_type', 'scope'],
    scopes: {
      read: 'See your public profile',
      read_all: 'See your private segments',
      [RIDES]: 'See your activities, private ones included',
      'profile:read_all': 'See your bikes',
    },
    asked: ({ scope = '' }) => scope.split(','),
    redirectExtras: (granted) => ({ scope: granted.join(',') }),
  },
  // Reads. Every counted call is one, so the overall quota, at twice the size, never fills first.
  publishedQuota: [
    { limit: 100, windowS: 900 },
    { limit: 1000, windowS: 86_400 },
  ],
  quotaHeaders({ quota, settings }): Record<string, string> {
    if (!settings.stravaRateHeaders) return {};
    const windows = quota.usage(2);
    const usage = windows.map(({ used }) => used).join(',');
    return {
      'X-ReadRateLimit-Limit': windows.map(({ limit }) => limit).join(','),
      'X-ReadRateLimit-Usage': usage,
      'X-RateLimit-Limit': windows.map(({ limit }) => limit * 2).join(','),
      'X-RateLimit-Usage': usage,
    };
  },
  errorBody,
  missingScope: () => refused(401, 'AccessToken', 'activity:read_permission', 'missing'),
  webhook,
  routes(app, standIn) {
    oauthRoutes(app, standIn);
    // The API's older base has a path and the newer has none.
    for (const prefix of ['/api/v3', '']) {
      app.register(async (api) => apiRoutes(api, standIn), { prefix });
    }
  },
};
