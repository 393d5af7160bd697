import { setTimeout as pause } from 'node:timers/promises';
import type { ProviderEvent } from './provider.ts';
import type { StandIn } from './standIn.ts';

/** `forged` is sent with the wrong secret; `hold` waits for `release`. */
export type WebhookFate = 'send' | 'twice' | 'drop' | 'hold' | 'forged';

export interface Delivery {
  attempt: number;
  /** Null when the app did not answer within the provider's deadline. */
  status: number | null;
  bytes: number;
}

const FORGED_SECRET = 'not-the-secret';

/** Sends a provider's webhooks by its own rules of deadline, retry and signature. */
export class Outbox {
  url: string | null = null;
  readonly deliveries: Delivery[] = [];
  private held: ProviderEvent[] = [];
  private readonly closing = new AbortController();

  constructor(private readonly standIn: StandIn) {}

  /** Resolves once the app has answered the first attempt. */
  async announce(event: ProviderEvent, asked?: WebhookFate): Promise<void> {
    const fate = asked ?? this.standIn.faults.mishap(['twice', 'drop', 'hold'] as const) ?? 'send';
    if (fate === 'drop') return;
    if (fate === 'hold') return void this.held.push(event);
    await this.send([event], fate === 'forged');
    if (fate === 'twice') await this.send([event]);
    // Chaos reorders: what it held back arrives behind the next event.
    if (!asked && this.standIn.faults.mishap([true])) await this.release('reversed');
  }

  /** Sends what was held, in one batch where the provider batches. */
  async release(order: 'inOrder' | 'reversed'): Promise<void> {
    const events = this.held.splice(0);
    await this.send(order === 'reversed' ? events.reverse() : events);
  }

  /** Resolves to whether the app accepted the first attempt. Retries go on behind. */
  async post(body: unknown, forged = false): Promise<boolean> {
    const text = JSON.stringify(body);
    if (await this.attempt(text, 1, forged)) return true;
    if (!forged) void this.retry(text);
    return false;
  }

  /** Resolves to false when the stand-in closed meanwhile. */
  wait(ms: number): Promise<boolean> {
    return pause(ms, true, { signal: this.closing.signal }).catch(() => false);
  }

  clear(): void {
    this.held = [];
    this.deliveries.length = 0;
  }

  close(): void {
    this.closing.abort();
    this.url = null;
  }

  private async send(events: ProviderEvent[], forged = false): Promise<void> {
    const { webhook } = this.standIn.provider;
    const secret = forged ? FORGED_SECRET : webhook.secret;
    for (const body of webhook.bodies(events, this.standIn, secret)) await this.post(body, forged);
  }

  private async retry(text: string): Promise<void> {
    for (let attempt = 2; attempt <= this.standIn.provider.webhook.attempts; attempt++) {
      if (!(await this.wait(this.standIn.settings.webhookRetryMs * 2 ** (attempt - 2)))) return;
      if (await this.attempt(text, attempt, false)) return;
    }
  }

  private async attempt(body: string, attempt: number, forged: boolean): Promise<boolean> {
    if (!this.url) return false;
    const { webhook } = this.standIn.provider;
    const signature = webhook.headers?.(
      body,
      this.standIn,
      forged ? FORGED_SECRET : webhook.secret,
    );
    const status = await fetch(
      forged ? this.url.replace(webhook.secret, FORGED_SECRET) : this.url,
      {
        method: 'POST',
        body,
        headers: { 'content-type': 'application/json', ...signature },
        redirect: 'manual',
        signal: AbortSignal.timeout(webhook.deadlineMs),
      },
    )
      .then(async (response) => {
        await response.body?.cancel();
        return response.status;
      })
      .catch(() => null);
    this.deliveries.push({ attempt, status, bytes: body.length });
    return status !== null && webhook.accepts(status);
  }
}
