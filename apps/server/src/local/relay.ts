import { request as httpRequest } from 'node:http';
import { pipeline } from 'node:stream';
import type { FastifyInstance } from 'fastify';

/** Serves `prefix` from `target`, so that a browser or a phone needs only the server's address. */
export function relay(app: FastifyInstance, prefix: string, target: string): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _payload, done) => done(null));
  app.route({
    method: ['GET', 'POST'],
    url: `${prefix}/*`,
    handler({ method, url, headers, raw }, reply) {
      reply.hijack();
      const onward = httpRequest(target + url.slice(prefix.length), { method, headers });
      onward.on('response', (answer) => {
        reply.raw.writeHead(answer.statusCode ?? 502, answer.headers);
        pipeline(answer, reply.raw, () => undefined);
      });
      onward.on('error', () => reply.raw.destroy());
      raw.pipe(onward);
    },
  });
}
