import { existsSync } from 'node:fs';
import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../refusal.ts';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;

/** The app's web build, under /app. Its router handles every address that is not a file. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
  // The server's own tests run without a web build.
  if (!existsSync(folder)) return;

  await app.register(
    async (scope) => {
      await scope.register(fastifyStatic, {
        root: folder,
        cacheControl: false,
        preCompressed: true,
        // Expo keeps a library's assets under the path that they have in node_modules.
        dotfiles: 'allow',
        setHeaders(response, path) {
          const caching = HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache';
          response.setHeader('cache-control', caching);
        },
      });
      scope.setNotFoundHandler((request, reply) => {
        const isPage =
          ['GET', 'HEAD'].includes(request.method) && !extname(request.url.split('?')[0]);
        if (!isPage) throw notFound('page');
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
