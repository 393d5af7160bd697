import { createPublicKey, randomUUID } from 'node:crypto';
import { type JWTPayload, jwtVerify } from 'jose';
import { escaped } from '../kit/consentPage.ts';
import type { Mount } from '../kit/mount.ts';
import { APPLE_ISSUER, Signer } from './signer.ts';

type Fields = Record<string, string>;

/** What the developer has registered, and who sits at the browser. */
export interface AppleSetUp {
  clientId: string;
  teamId: string;
  publicKey: string;
  person: { sub: string; firstName: string; lastName: string };
  cancels: boolean;
  isDown: boolean;
}

const TOKEN_LIFE_S = 600;
const CODE_LIFE_MS = 300_000;
const AUTHORIZE_FIELDS = ['redirect_uri', 'state', 'nonce'];

const formPage = (action: string, fields: Fields): string =>
  `<!doctype html><html lang="en"><title>Apple stand-in</title>
  <form method="post" action="${escaped(action)}">${Object.entries(fields)
    .map(([name, value]) => `<input type="hidden" name="${name}" value="${escaped(value)}">`)
    .join('')}<button>Continue</button></form>`;

export const appleRoutes: Mount = (app, { now }) => {
  const signer = new Signer();
  const setUp: Partial<AppleSetUp> = {};
  const codes = new Map<string, { claims: JWTPayload; redirectUri: string; madeAt: number }>();
  const subsByRefreshToken = new Map<string, string | undefined>();
  const consented = new Set<string | undefined>();

  const mint = (claims: JWTPayload): Promise<string> => {
    const iat = Math.floor(now() / 1000);
    return signer.sign({ aud: setUp.clientId, iat, exp: iat + TOKEN_LIFE_S, ...claims });
  };

  async function isOurClient({ client_id, client_secret }: Fields): Promise<boolean> {
    const rules = { issuer: setUp.teamId, subject: setUp.clientId, audience: APPLE_ISSUER };
    const verifying = jwtVerify(client_secret, createPublicKey(setUp.publicKey ?? ''), {
      ...rules,
      algorithms: ['ES256'],
      requiredClaims: ['iat', 'exp'],
      currentDate: new Date(now()),
    });
    const secret = await verifying.catch(() => null);
    return client_id === setUp.clientId && Boolean(secret?.protectedHeader.kid);
  }

  async function authorize(query: Fields, person: AppleSetUp['person']): Promise<Fields> {
    const { state, nonce, redirect_uri: redirectUri } = query;
    if (setUp.cancels) return { state, error: 'user_cancelled_authorize' };
    const { sub, ...name } = person;
    const code = randomUUID();
    codes.set(code, { claims: { sub, nonce }, redirectUri, madeAt: now() });
    const user = consented.has(sub) ? undefined : { user: JSON.stringify({ name }) };
    consented.add(sub);
    return { state, code, id_token: await mint({ sub, nonce }), ...user };
  }

  app.addHook('preHandler', async ({ method, url, body }, reply) => {
    if (url.includes('/control/')) return;
    if (setUp.isDown) return reply.code(503).send();
    if (method === 'POST' && !(await isOurClient(body as Fields))) {
      return reply.code(400).send({ error: 'invalid_client' });
    }
  });

  app.get('/auth/keys', () => signer.publicKeys());

  app.get<{ Querystring: Fields }>('/auth/authorize', async ({ query }, reply) => {
    const isValid =
      query.client_id === setUp.clientId &&
      query.response_type === 'code id_token' &&
      query.response_mode === 'form_post' &&
      AUTHORIZE_FIELDS.every((field) => query[field]);
    if (!isValid || !setUp.person) return reply.code(400).send({ error: 'invalid_request' });
    const fields = await authorize(query, setUp.person);
    return reply.type('text/html; charset=utf-8').send(formPage(query.redirect_uri, fields));
  });

  app.post<{ Body: Fields }>('/auth/token', async ({ body }, reply) => {
    const grant = codes.get(body.code);
    codes.delete(body.code);
    if (!grant || grant.redirectUri !== body.redirect_uri || now() - grant.madeAt > CODE_LIFE_MS) {
      return reply.code(400).send({ error: 'invalid_grant' });
    }
    const refresh_token = randomUUID();
    subsByRefreshToken.set(refresh_token, grant.claims.sub);
    const access = { access_token: randomUUID(), token_type: 'Bearer', expires_in: 3600 };
    return { ...access, refresh_token, id_token: await mint(grant.claims) };
  });

  app.post<{ Body: Fields }>('/auth/revoke', async ({ body }) => {
    consented.delete(subsByRefreshToken.get(body.token));
    return '';
  });

  app.post<{ Body: Partial<AppleSetUp> }>('/control/set-up', async ({ body }) => {
    Object.assign(setUp, body);
    return {};
  });
  app.post<{ Body: JWTPayload }>('/control/mint', async ({ body }) => ({
    token: await mint(body),
  }));
  app.post('/control/consents', async () => ({ subs: [...consented] }));
  app.post('/control/rotate-keys', async () => {
    signer.rotate();
    return {};
  });
};
