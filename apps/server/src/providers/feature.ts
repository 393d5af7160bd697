import { providerId } from '@terrain/contract';
import { z } from 'zod';
import type { Feature } from '../platform/feature.ts';
import type { Services } from '../platform/services.ts';
import type { Engine } from './engine.ts';
import { openLedgers } from './http/quota.ts';
import { beginLink, receiveRedirect } from './links/attempts.ts';
import { confirmLink } from './links/confirm.ts';
import { deauthorize, deauthorizeJob } from './links/deauthorization.ts';
import { disconnect } from './links/ending.ts';
import { linksOf } from './links/queries.ts';
import { configureProviders } from './settings.ts';
import { providerStatuses, providerStatusOf } from './status.ts';
import { syncNow } from './sync/checks.ts';
import { historyJob, hurryJob, liveJob, upkeepJob, wake } from './sync/jobs.ts';
import { runStep } from './sync/run.ts';
import { hurryRide } from './sync/tasks.ts';
import { keepUp } from './upkeep.ts';
import { serveWebhooks } from './webhooks.ts';

const field = z.string().optional().catch(undefined);
const redirect = z.object({ state: field, code: field, scope: field, error: field });

export function providersFeature(services: Services): Feature {
  const engine: Engine = { ...services, providers: configureProviders(services.config) };
  return {
    handlers: {
      listProviders: async ({ viewer }) => ({
        providers: await providerStatuses(engine, viewer.userId),
      }),
      linkProvider: async ({ viewer, params, query }) => ({
        authorizeUrl: await beginLink(engine, viewer.userId, params.id, query.returnTo),
      }),
      async confirmProvider({ viewer, params, body }) {
        await confirmLink(engine, viewer.userId, params.id, body.ticket);
        return providerStatusOf(engine, viewer.userId, params.id);
      },
      async syncProvider({ viewer, params }) {
        await syncNow(engine, viewer.userId, params.id);
        return providerStatusOf(engine, viewer.userId, params.id);
      },
      disconnectProvider: ({ viewer, params, query }) =>
        disconnect(engine, viewer.userId, params.id, query.rides),
    },

    outsideRoutes(app) {
      for (const id of providerId.options) {
        // The request log would show the authorization code.
        app.get(`/providers/${id}/callback`, { logLevel: 'warn' }, async ({ query }, reply) =>
          reply.redirect(await receiveRedirect(engine, id, redirect.parse(query))),
        );
      }
      serveWebhooks(app, engine);
    },

    jobs(work) {
      for (const id of providerId.options) {
        work(historyJob(id), (job) => runStep(engine, 'history', job));
        work(liveJob(id), (job) => runStep(engine, 'live', job));
      }
      work(hurryJob, async ({ userId, rideId }) => {
        for (const link of await linksOf(engine.db, userId)) {
          if (await hurryRide(engine.db, link, rideId)) await wake(engine, link, 'live');
        }
      });
      work(deauthorizeJob, (job) => deauthorize(engine, job));
      work(upkeepJob, () => keepUp(engine));
    },

    start: () => openLedgers(engine),
  };
}
