import { randomBytes } from 'node:crypto';
import type { Config } from '../platform/config.ts';
import { StartupRefusal } from '../platform/startupRefusal.ts';
import { ProviderFault, type FaultKind } from './adapter/fault.ts';
import type { SubscriptionRequest } from './adapter/types.ts';
import { exchangeCode } from './http/grantCalls.ts';
import { accepted, jsonOf, send, withQuery } from './http/send.ts';
import { redirectUriOf } from './links/attempts.ts';
import { configureProviders, type Provider } from './settings.ts';
import { webhookPathOf } from './webhooks.ts';

interface Finding {
  text: string;
  isFault?: true;
}

const FINDING_BY_FAULT: Partial<Record<FaultKind, Finding>> = {
  'service-refused': {
    text: 'Credentials: REFUSED. Check the client id and secret.',
    isFault: true,
  },
  revoked: { text: 'Credentials: accepted.' },
};

/** No provider has a call for this, but most refuse a made-up code and a wrong client differently. */
async function checkCredentials(provider: Provider, redirectUri: string): Promise<Finding> {
  const madeUp = randomBytes(32).toString('hex');
  try {
    await exchangeCode(provider, { code: madeUp, codeVerifier: madeUp, redirectUri }, new Date());
  } catch (error) {
    if (!(error instanceof ProviderFault)) throw error;
    const finding = FINDING_BY_FAULT[error.kind];
    if (finding) return finding;
    if (!error.status || error.status >= 500) {
      return { text: 'Credentials: NOT CHECKED. The provider did not answer.', isFault: true };
    }
  }
  return { text: "Credentials: the provider's answer does not tell. Link an account to be sure." };
}

async function callSubscriptions(
  provider: Provider,
  { method, id, query, form }: SubscriptionRequest,
): Promise<unknown> {
  const address = [provider.addresses.subscriptions, id].filter(Boolean).join('/');
  const body = form && new URLSearchParams(form);
  const reply = accepted(
    provider,
    await send(provider, withQuery(address, query), { method, body }),
  );
  return reply.length > 0 ? jsonOf(reply) : null;
}

async function setUpWebhook(provider: Provider, publicUrl: string): Promise<Finding> {
  const { webhook, client } = provider;
  const address = publicUrl + webhookPathOf(provider, client.webhookSecret);
  if (!webhook.subscription) return { text: `Webhook: enter ${address} in the provider's portal.` };
  try {
    const call = (request: SubscriptionRequest): Promise<unknown> =>
      callSubscriptions(provider, request);
    await webhook.subscription.register(call, client, address);
    return { text: 'Webhook: registered.' };
  } catch (error) {
    if (!(error instanceof ProviderFault)) throw error;
    return {
      text: `Webhook: NOT REGISTERED (HTTP ${error.status ?? 'no answer'}). The server must be running, and reachable from the internet at ${publicUrl}.`,
      isFault: true,
    };
  }
}

async function check(provider: Provider, publicUrl: string): Promise<Finding[]> {
  const { id } = provider.descriptor;
  if (provider.mode === 'unavailable') {
    return [{ text: `Not set up: ${id.toUpperCase()}_CLIENT_ID is not set.` }];
  }
  const redirectUri = redirectUriOf(publicUrl, id);
  const credentials = await checkCredentials(provider, redirectUri);
  if (credentials.isFault) return [credentials];
  const webhook = await setUpWebhook(provider, publicUrl);
  return [credentials, { text: `Redirect address: ${redirectUri}` }, webhook];
}

/** Checks each provider's credentials, and registers the webhooks that a call can register. */
export async function checkProviders(config: Config): Promise<{ report: string; isWell: boolean }> {
  const providers = Object.values(configureProviders(config));
  if (config.problems.length > 0) throw new StartupRefusal(...config.problems);
  const findings = await Promise.all(providers.map((each) => check(each, config.publicUrl)));
  const lines = providers.flatMap(({ descriptor }, index) => [
    descriptor.label,
    ...findings[index].map(({ text }) => `  ${text}`),
  ]);
  return { report: lines.join('\n'), isWell: !findings.flat().some(({ isFault }) => isFault) };
}
