import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SAMPLE_CLIENT } from '../kit/client.ts';
import { PROVIDERS, type StandInId } from '../providers/all.ts';

export const CLIENT = {
  client_id: SAMPLE_CLIENT.clientId,
  client_secret: SAMPLE_CLIENT.clientSecret,
};
const REDIRECT_URI = 'http://127.0.0.1/back';
const VERIFIER = 'v'.repeat(43);

/** Each provider's token path, scope separator, and a read that needs access to rides. */
export const PATHS: Record<StandInId, [token: string, separator: string, read: string]> = {
  strava: ['/oauth/token', ',', '/api/v3/athlete/activities'],
  garmin: ['/di-oauth2-service/oauth/token', ' ', '/partner-gateway/rest/user/id'],
  wahoo: ['/oauth/token', ' ', '/v1/workouts'],
  ridewithgps: ['/oauth/token.json', ' ', '/api/v1/trips.json'],
  hammerhead: ['/v1/auth/oauth/token', ' ', '/v1/api/activities'],
  intervals: ['/api/oauth/token', ',', '/api/v1/athlete/0/activities?oldest=1990-01-01'],
};

type Fields = Record<string, string>;

/** Speaks to one stand-in with nothing but fetch, as no adapter's beliefs may shape these tests. */
export class PlainClient {
  tokens: Fields = {};

  constructor(
    private readonly url: string,
    private readonly id: StandInId,
  ) {}

  send(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = { authorization: `Bearer ${this.tokens.access_token}`, 'user-agent': 'tests' };
    return fetch(`${this.url}/${this.id}${path}`, {
      redirect: 'manual',
      ...init,
      headers: { ...headers, ...(init.headers as Fields | undefined) },
    });
  }

  async json(path: string): Promise<unknown> {
    return (await this.send(path)).json();
  }

  async consent(answer: Fields): Promise<URLSearchParams> {
    const { path, scopes } = PROVIDERS[this.id].consent;
    const query = new URLSearchParams({
      client_id: CLIENT.client_id,
      redirect_uri: REDIRECT_URI,
      response_type: 'code',
      scope: Object.keys(scopes).join(PATHS[this.id][1]),
      state: 'the-state',
      code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
      code_challenge_method: 'S256',
      ...answer,
    });
    const response = await this.send(`${path}?${query.toString()}`);
    return new URL(response.headers.get('location') ?? '').searchParams;
  }

  /** Keeps the tokens when it is given any. */
  async token(given: Fields): Promise<Response> {
    const fields = { ...CLIENT, redirect_uri: REDIRECT_URI, code_verifier: VERIFIER, ...given };
    const content =
      this.id === 'ridewithgps'
        ? { body: JSON.stringify(fields), headers: { 'content-type': 'application/json' } }
        : { body: new URLSearchParams(fields) };
    const response = await this.send(PATHS[this.id][0], { method: 'POST', ...content });
    if (response.ok) this.tokens = (await response.clone().json()) as Fields;
    return response;
  }

  exchange(code: string | null, fields: Fields = {}): Promise<Response> {
    return this.token({ grant_type: 'authorization_code', code: code ?? '', ...fields });
  }

  refresh(token = this.tokens.refresh_token): Promise<Response> {
    return this.token({ grant_type: 'refresh_token', refresh_token: token });
  }

  async link(rider: string, answer: Fields = {}): Promise<this> {
    await this.exchange(
      (await this.consent({ sample_rider: rider, approve: '1', ...answer })).get('code'),
    );
    return this;
  }
}

export interface Inbox {
  url: string;
  received: { path: string; headers: IncomingHttpHeaders; body: string }[];
  /** The statuses of the next answers; 200 after those. */
  statuses: number[];
  close(): void;
}

/** Takes webhooks, and answers Strava's handshake. */
export async function startInbox(): Promise<Inbox> {
  const [received, statuses]: [Inbox['received'], number[]] = [[], []];
  const server = createServer((request, response) => {
    void text(request).then((body) => {
      const { pathname: path, searchParams } = new URL(request.url ?? '', REDIRECT_URI);
      received.push({ path, headers: request.headers, body });
      response.statusCode = statuses.shift() ?? 200;
      response.end(JSON.stringify({ 'hub.challenge': searchParams.get('hub.challenge') }));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url, received, statuses, close: () => void server.close().closeAllConnections() };
}
