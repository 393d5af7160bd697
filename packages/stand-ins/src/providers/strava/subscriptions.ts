import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { SAMPLE_CLIENT, type Fields } from '../../kit/client.ts';
import type { ProviderEvent, WebhookRules } from '../../kit/provider.ts';
import { fieldsOf } from '../../kit/serve.ts';
import type { StandIn } from '../../kit/standIn.ts';
import { refused } from './errors.ts';
import { checkClient } from './oauth.ts';

const SUBSCRIPTION_ID = 9;
const DEADLINE_MS = 2000;

async function echoesChallenge({ callback_url = '', verify_token = '' }: Fields): Promise<boolean> {
  const challenge = randomUUID();
  const query = new URLSearchParams({
    'hub.mode': 'subscribe',
    'hub.verify_token': verify_token,
    'hub.challenge': challenge,
  });
  try {
    const signal = AbortSignal.timeout(DEADLINE_MS);
    const response = await fetch(`${callback_url}?${query.toString()}`, { signal });
    const answer = (await response.json()) as Fields;
    return response.status === 200 && answer['hub.challenge'] === challenge;
  } catch {
    return false;
  }
}

export function subscriptionRoutes(app: FastifyInstance, { outbox }: StandIn): void {
  app.post('/push_subscriptions', async (request, reply) => {
    const fields = fieldsOf(request, 'form');
    checkClient(fields);
    if (outbox.url) throw refused(400, 'PushSubscription', '', 'already exists');
    if (!(await echoesChallenge(fields))) {
      throw refused(400, 'PushSubscription', 'callback url', 'not verifiable');
    }
    outbox.url = String(fields.callback_url);
    return reply.code(201).send({ id: SUBSCRIPTION_ID });
  });
  app.get('/push_subscriptions', async (request) => {
    checkClient(request.query as Fields);
    return outbox.url ? [{ id: SUBSCRIPTION_ID, callback_url: outbox.url }] : [];
  });
  app.delete(`/push_subscriptions/${SUBSCRIPTION_ID}`, async (request, reply) => {
    checkClient(request.query as Fields);
    outbox.url = null;
    return reply.code(204).send();
  });
}

function objectOf(event: ProviderEvent): object | null {
  if (event.kind === 'scopes') return null;
  if (event.kind === 'revoked') {
    const updates = { authorized: 'false' };
    return { object_type: 'athlete', object_id: event.athleteId, aspect_type: 'update', updates };
  }
  return {
    object_type: 'activity',
    object_id: event.ride.id,
    aspect_type: { created: 'create', updated: 'update', deleted: 'delete' }[event.kind],
    updates: event.kind === 'updated' ? { title: event.ride.summary.name } : {},
  };
}

export const webhook: WebhookRules = {
  path: `/webhooks/strava/${SAMPLE_CLIENT.webhookSecret}`,
  deadlineMs: DEADLINE_MS,
  attempts: 3,
  accepts: (status) => status === 200,
  secret: SAMPLE_CLIENT.webhookSecret,
  bodies: (events, { now }) =>
    events.flatMap((event) => {
      const object = objectOf(event);
      if (!object) return [];
      return {
        ...object,
        owner_id: event.athleteId,
        subscription_id: SUBSCRIPTION_ID,
        event_time: Math.floor(now() / 1000),
      };
    }),
};
