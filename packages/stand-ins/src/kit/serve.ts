import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Fields } from './client.ts';
import { consentRoute } from './consent.ts';
import type { Fault } from './faults.ts';
import type { TokenPair } from './grants.ts';
import { Refused } from './refused.ts';
import type { LoggedCall, StandIn } from './standIn.ts';

const LONGEST_LOG = 50_000;
const DEFAULT_HANG_MS = 120_000;

const bearerOf = (request: FastifyRequest): string | undefined =>
  /^Bearer (.+)$/.exec(request.headers.authorization ?? '')?.[1];

/** Logs every call, applies planned faults, and records any attempt to write. */
export function watch(app: FastifyInstance, standIn: StandIn): void {
  app.addHook('onRequest', async (request, reply) => {
    const { method } = request;
    const url = request.url.slice(app.prefix.length);
    const path = url.split('?')[0];
    if (path === standIn.provider.consent.path) return;

    const athleteId = standIn.grants.byEither(bearerOf(request))?.athleteId;
    const call: LoggedCall = {
      method,
      path,
      query: { ...(request.query as Fields) },
      status: null,
      athleteId: athleteId ? standIn.athleteIdText(athleteId) : null,
    };
    if (standIn.calls.length < LONGEST_LOG) standIn.calls.push(call);
    reply.raw.once('finish', () => (call.status = reply.statusCode));

    // The only routes that are not reads manage tokens and subscriptions.
    if (request.is404 && method !== 'GET') {
      standIn.violations.push({ kind: 'write', call: `${method} ${path}` });
      throw standIn.refusal(405);
    }
    const fault = standIn.faults.forCall(url, method === 'GET');
    if (fault?.answer === 'expire') return athleteId ? standIn.grants.expire(athleteId) : undefined;
    if (fault) await misbehave(standIn, fault, reply);
  });
  app.setNotFoundHandler(() => {
    throw standIn.refusal(404);
  });
  app.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof Refused)) throw error;
    return reply.code(error.status).send(error.body);
  });
}

async function misbehave(standIn: StandIn, fault: Fault, reply: FastifyReply): Promise<void> {
  const { answer, body, retryAfterS = 1, hangMs = DEFAULT_HANG_MS } = fault;
  if (typeof answer === 'number') {
    if (answer === 429) reply.headers(standIn.provider.quotaHeaders(standIn, retryAfterS));
    throw body === undefined ? standIn.refusal(answer) : new Refused(answer, body);
  }
  reply.hijack();
  if (answer === 'timeout') await standIn.outbox.wait(hangMs);
  reply.raw.destroy();
}

export function serveProvider(app: FastifyInstance, standIn: StandIn): void {
  watch(app, standIn);
  consentRoute(app, standIn);
  standIn.provider.routes(app, standIn);
}

export interface ApiCall {
  athleteId: number;
  token: TokenPair;
  query: Fields;
  params: Fields;
  reply: FastifyReply;
}

/** A route behind the provider's quota, a live bearer token and, unless null, a scope. */
export function authorized(
  standIn: StandIn,
  scope: string | null,
  answer: (call: ApiCall) => unknown,
): (request: FastifyRequest, reply: FastifyReply) => Promise<unknown> {
  return async (request, reply) => {
    const { provider, quota, grants } = standIn;
    const admitted = quota.admit();
    reply.headers(provider.quotaHeaders(standIn, admitted ? 0 : quota.waitS()));
    if (!admitted) {
      standIn.violations.push({ kind: 'quota', call: `${request.method} ${request.url}` });
      throw standIn.refusal(429);
    }
    const token = grants.live(bearerOf(request));
    if (!token) throw standIn.refusal(401);
    // Where a provider lets the old pair live on after a refresh, this is what ends it.
    grants.drop((pair) => pair.refresh === token.parent);
    if (scope && !token.scopes.includes(scope)) throw provider.missingScope(scope);
    const [query, params] = [request.query as Fields, request.params as Fields];
    return answer({ athleteId: token.athleteId, token, query, params, reply });
  };
}

/** A body's fields, but only when it is encoded as the provider documents. */
export function fieldsOf(request: FastifyRequest, encoding: 'form' | 'json'): Fields {
  const type = encoding === 'form' ? 'application/x-www-form-urlencoded' : 'application/json';
  return request.headers['content-type']?.startsWith(type) ? (request.body as Fields) : {};
}
