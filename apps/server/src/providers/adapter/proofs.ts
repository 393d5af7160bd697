import { createHash, createHmac, timingSafeEqual } from 'node:crypto';
import type { Credentials, WebhookRequest } from './types.ts';

const digestOf = (value: string): Buffer => createHash('sha256').update(value).digest();

export const isSameSecret = (given: unknown, secret: string): boolean =>
  typeof given === 'string' && secret !== '' && timingSafeEqual(digestOf(given), digestOf(secret));

/** Whether the signature is the body's HMAC-SHA256, in hex or base64. */
export function isSignedWith(key: string, body: Buffer, signature: unknown): boolean {
  if (key === '' || typeof signature !== 'string') return false;
  const hmac = createHmac('sha256', key).update(body).digest();
  return (
    isSameSecret(signature.toLowerCase(), hmac.toString('hex')) ||
    isSameSecret(signature, hmac.toString('base64'))
  );
}

/** The proof of a provider that sends the shared secret in a field of the body. */
export const secretInField =
  (field: string) =>
  (request: WebhookRequest, client: Credentials): boolean => {
    const body = JSON.parse(request.body.toString()) as Record<string, unknown> | null;
    return isSameSecret(body?.[field], client.webhookSecret);
  };
