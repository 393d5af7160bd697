import { z } from 'zod';
import * as field from '../adapter/fields.ts';
import { clientFields } from '../adapter/grants.ts';
import { parseReply, validItems } from '../adapter/mapping.ts';
import { isSameSecret } from '../adapter/proofs.ts';
import type { Webhook, WebhookEvent } from '../adapter/types.ts';

const event = z.object({ object_type: z.string(), object_id: field.id, owner_id: field.id });
const challenge = z.object({ 'hub.verify_token': z.string(), 'hub.challenge': z.string() });
const subscriptions = z.array(z.object({ id: field.id, callback_url: z.string() }));

/** Events are unsigned, so each only says what to ask Strava about. */
export const stravaWebhook: Webhook = {
  proof: 'secret-path',
  needsSecret: true,
  eventsOf: (body) =>
    validItems(event, [body]).map(
      ({ object_type, object_id, owner_id: athleteId }): WebhookEvent =>
        object_type === 'activity'
          ? { athleteId, kind: 'ride-changed', externalId: object_id }
          : { athleteId, kind: 'access-changed' },
    ),
  subscription: {
    answerChallenge(query, client) {
      const asked = challenge.safeParse(query).data;
      return asked && isSameSecret(asked['hub.verify_token'], client.webhookSecret)
        ? { 'hub.challenge': asked['hub.challenge'] }
        : null;
    },
    async register(call, client, callbackUrl) {
      const query = clientFields(client);
      const [current] = parseReply(subscriptions, await call({ method: 'GET', query }));
      if (current?.callback_url === callbackUrl) return;
      // An app has one subscription at most.
      if (current) await call({ method: 'DELETE', id: current.id, query });
      await call({
        method: 'POST',
        form: { ...query, callback_url: callbackUrl, verify_token: client.webhookSecret },
      });
    },
  },
};
