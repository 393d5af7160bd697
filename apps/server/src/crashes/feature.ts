import { crashReportOf } from '@terrain/contract';
import { z } from 'zod';
import { readSettings } from '../platform/config.ts';
import type { Feature } from '../platform/feature.ts';
import type { Services } from '../platform/services.ts';
import { VERSION } from '../release.ts';

const FLUSH_MS = 1000;

/** Reports uncaught errors, and those that the log gets at level `error`, when a DSN is set. */
export function crashesFeature({ config }: Services): Feature {
  const { SENTRY_DSN: dsn } = readSettings(
    config.env,
    z.object({ SENTRY_DSN: z.url().optional() }),
  );
  if (!dsn) return {};
  // Loading it takes a while, which a server without a DSN is spared.
  const loading = import('@sentry/node');
  return {
    async start() {
      const Sentry = await loading;
      Sentry.init({
        dsn,
        release: VERSION,
        defaultIntegrations: [
          Sentry.onUncaughtExceptionIntegration(),
          Sentry.pinoIntegration({ error: { levels: ['error', 'fatal'] }, log: { levels: [] } }),
        ],
        skipOpenTelemetrySetup: true,
        registerEsmLoaderHooks: false,
        sendClientReports: false,
        beforeSend: (event) => (event.exception ? crashReportOf(event) : null),
      });
    },
    async stop() {
      await (await loading).close(FLUSH_MS);
    },
  };
}
