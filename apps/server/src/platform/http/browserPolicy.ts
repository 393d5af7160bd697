import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Config } from '../config.ts';

const MAPBOX = ['https://api.mapbox.com', 'https://*.tiles.mapbox.com'];

function sentryOrigins({ env }: Config): string[] {
  const addresses = Object.entries(env).filter(([name]) => name.endsWith('SENTRY_DSN'));
  return [
    'https://*.sentry.io',
    ...addresses.flatMap(([, dsn = '']) => URL.parse(dsn)?.origin ?? []),
  ];
}

/** What browsers may do with the server's replies. */
export async function setBrowserPolicy(app: FastifyInstance, config: Config): Promise<void> {
  // Helmet's Fastify plugin would work the policy out again for each request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...MAPBOX],
        fontSrc: ["'self'", 'data:'],
        workerSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', ...MAPBOX, ...sentryOrigins(config)],
      },
    },
    // Sign-in and linking come back to the app from another site, in a window that it opened.
    crossOriginOpenerPolicy: false,
    // Mapbox checks the origin. The path, which can hold a share link's token, is never sent.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: config.publicUrl.startsWith('https:') && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );

  if (config.allowedOrigins.length > 0) {
    await app.register(cors, {
      origin: config.allowedOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['etag', 'retry-after'],
      maxAge: 3600,
    });
  }
}
