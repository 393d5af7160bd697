import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, expect, test } from 'vitest';
import { openApi } from './api.ts';
import { jsonOf } from './send.ts';

async function startHost() {
  const requests: { url?: string; authorization?: string }[] = [];
  const server = createServer(({ url, headers: { authorization } }, response) => {
    requests.push({ url, authorization });
    const location = new URL(url, 'http://127.0.0.1').searchParams.get('to');
    response.writeHead(location ? 302 : 200, location ? { location } : {}).end('ride');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => void server.close());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}

const [own, other] = [await startHost(), await startHost()];
const provider = { addresses: { files: own.url }, timeoutMs: 5000 };
const { download } = openApi({}, provider, { token: async () => 'secret' }, 'live');

test("a file is fetched from the provider's host with no token, through its redirects", async () => {
  expect(String(await download(`${own.url}/?to=/ride.fit`))).toBe('ride');
  expect(own.requests.at(-1)).toEqual({ url: '/ride.fit', authorization: undefined });
});

test('no other host is called, directly or by a redirect', async () => {
  for (const url of [other.url, `${own.url}/?to=${other.url}`]) {
    await expect(download(url)).rejects.toMatchObject({ kind: 'forbidden' });
  }
  expect(other.requests).toEqual([]);
});

test('an id above 2^53 keeps every digit', () => {
  expect(jsonOf(Buffer.from('{"id":3400000000000000123,"m":631.7}'), true)).toEqual({
    id: '3400000000000000123',
    m: 631.7,
  });
});
