import { timingSafeEqual } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal.ts';
import type { Secrets } from '../secrets.ts';
import type { Services } from '../services.ts';

/** Without the characters that look alike. */
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const pairingCode = (secrets: Secrets): string =>
  Array.from(secrets.derive('pairing').subarray(0, 10), (byte) => CODE_ALPHABET[byte % 32]).join(
    '',
  );

function bringsCode(request: FastifyRequest, code: Buffer): boolean {
  const { pairing = request.headers['x-pairing-code'] } = request.query as Record<string, unknown>;
  if (typeof pairing !== 'string') return false;
  const given = Buffer.from(pairing.toUpperCase());
  return given.length === code.length && timingSafeEqual(given, code);
}

/**
 * In local mode any token signs in, so only this machine's own pages and programs may call. The
 * Host check stops a site whose name was pointed at this machine.
 */
export function guardLocalMode(app: FastifyInstance, { config, secrets }: Services): void {
  const hostnames = new Set([config.host, 'localhost']);
  const code = Buffer.from(pairingCode(secrets));
  // By address, since a phone's app, its browser and its map do not share headers or cookies.
  const pairedAddresses = new Set([config.host]);

  app.addHook('onRequest', async (request, reply) => {
    if (!hostnames.has(request.hostname.toLowerCase())) {
      throw new Refusal('forbidden', `In local mode, use ${config.publicUrl}`);
    }
    const { origin } = request.headers;
    if (origin && origin !== `http://${request.host}` && !config.allowedOrigins.includes(origin)) {
      throw new Refusal('forbidden', 'In local mode, other sites may not call this server');
    }
    if (request.hostname !== config.host && request.url.startsWith('/app')) {
      // A browser keeps a session for each name, and providers send it back to this one.
      return reply.redirect(`http://${config.host}:${request.port ?? 80}${request.url}`);
    }
    if (!config.needsPairing || pairedAddresses.has(request.ip)) return;
    if (!bringsCode(request, code)) {
      throw new Refusal('pairing-required', 'Open the pairing link that the server printed');
    }
    pairedAddresses.add(request.ip);
  });
}
