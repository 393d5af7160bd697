import multipart from '@fastify/multipart';
import { errorReply, routes, type Route } from '@terrain/contract';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Feature } from '../feature.ts';
import type { Viewer } from '../viewer.ts';
import { admitBy } from './access.ts';

type Handler = (call: object) => Promise<unknown>;

const SECURITY = {
  public: [],
  reader: [{ session: [] }, { shareLink: [] }],
  rider: [{ session: [] }],
  subscriber: [{ session: [] }],
} satisfies Record<Route['access'], unknown>;

const schemaOf = (name: string, route: Route): FastifySchema => ({
  operationId: name,
  summary: route.summary,
  security: SECURITY[route.access] as FastifySchema['security'],
  ...(route.params && { params: route.params }),
  ...(route.query && { querystring: route.query }),
  ...(route.body && { body: route.body }),
  ...(route.upload && { consumes: ['multipart/form-data'] }),
  response: { ...(route.reply ? { 200: route.reply } : { 204: z.null() }), default: errorReply },
});

/** Many clients name JSON as the type of a request that has no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => void (body ? parseJson(request, body, done) : done(null, undefined)),
  );
}

export async function serveContract(app: FastifyInstance, features: Feature[]): Promise<void> {
  acceptEmptyJson(app);
  // The handler of an upload sets the size limit, since it must name it.
  await app.register(multipart, { limits: { fileSize: Infinity, parts: 10, fieldSize: 1024 } });

  const admit = admitBy(features);
  const viewers = new WeakMap<FastifyRequest, Viewer | null>();
  const handlers = features.flatMap((feature) => Object.entries(feature.handlers ?? {}));

  for (const [name, handler] of handlers) {
    const route: Route = routes[name as keyof typeof routes];
    app.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(name, route),
      // Before the body is read, so that a stranger cannot make the server take an upload.
      async onRequest(request) {
        viewers.set(request, await admit(route.access, request.headers.authorization));
      },
      async handler(request, reply) {
        const { params, query, body } = request;
        const call = { params, query, body, viewer: viewers.get(request), request, reply };
        const result = await (handler as Handler)(call);
        if (reply.sent) return reply;
        return route.reply ? result : reply.code(204).send();
      },
    });
  }
}
