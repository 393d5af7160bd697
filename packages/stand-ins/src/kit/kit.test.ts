import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { remoteControls, startStandIns } from '../index.ts';
import { PROVIDERS } from '../providers/all.ts';
import { PATHS, PlainClient, startInbox } from '../testing/plainClient.ts';

const RIDE = { startAt: '2026-07-04T06:30:00Z', distanceM: 4000, climbM: 70 };
const DAY_MS = 86_400_000;

let now = Date.parse('2026-08-01T10:00:00Z');
const standIns = await startStandIns({ sampleRides: 12, now: () => now });
const inbox = await startInbox();
await standIns.sendWebhooksTo(inbox.url);
afterAll(() => Promise.all([standIns.close(), inbox.close()]));

describe.each(Object.keys(PROVIDERS))('%s', (id) => {
  const controls = remoteControls(standIns.url)[id];
  const read = PATHS[id][2];
  let client;
  let rider;
  beforeEach(async () => {
    await controls.reset();
    inbox.received.length = 0;
    rider = crypto.randomUUID();
    client = await new PlainClient(standIns.url, id).link(rider);
  });

  test('a code works once, and a refusal comes back as access_denied', async () => {
    const code = (await client.consent({ approve: '1' })).get('code');
    expect((await client.exchange(code, { client_secret: 'wrong' })).status).toBe(401);
    expect((await client.exchange(code)).ok).toBe(true);
    expect((await client.exchange(code)).ok).toBe(false);

    expect(Object.fromEntries(await client.consent({ deny: '1' }))).toEqual({
      error: 'access_denied',
      ...(id !== 'intervals' && { state: 'the-state' }),
    });
  });

  test('riders share no ride id, and a revoked token is refused', async () => {
    const [own, others] = [await controls.rideIds(rider), await controls.rideIds('another')];
    expect(own.length).toBeGreaterThan(0);
    expect(new Set([...own, ...others]).size).toBe(own.length * 2);

    expect((await client.send(read)).status).toBe(200);
    await controls.revoke(rider);
    expect((await client.send(read)).status).toBe(401);
  });

  test('a write and a call past the quota are refused and recorded', async () => {
    await controls.setQuota([{ limit: 1, windowS: 60 }]);
    const other = await new PlainClient(standIns.url, id).link('another');
    const statuses = [await client.send(read), await other.send(read)].map(({ status }) => status);
    now += 60_000;
    expect([...statuses, (await client.send(read)).status]).toEqual([200, 429, 200]);
    expect((await client.send(read, { method: 'PUT' })).status).toBe(405);
    expect((await controls.violations()).map(({ kind }) => kind)).toEqual(['quota', 'write']);
  });

  test('planned faults strike the calls that they name', async () => {
    await controls.fail({ answer: 500, after: 1 });
    await controls.fail({ answer: 'timeout', after: 2, hangMs: 10 });
    for (let call = 0; call < 4; call++) await client.send(read).catch(() => null);
    const calls = (await controls.calls()).filter(({ method }) => method === 'GET');
    expect(calls.map(({ status }) => status)).toEqual([200, 500, null, 200]);
  });

  test('webhooks can be repeated, dropped and reordered', async () => {
    await controls.addRide(rider, RIDE, 'drop');
    expect(inbox.received).toEqual([]);

    await controls.addRide(rider, RIDE, 'twice');
    const bodies = inbox.received.splice(0).map(({ body }) => body);
    expect(bodies.length).toBe(new Set(bodies).size * 2);
    expect(bodies).not.toEqual([]);

    const first = await controls.addRide(rider, RIDE, 'hold');
    const second = await controls.addRide(rider, RIDE, 'hold');
    await controls.releaseWebhooks('reversed');
    const sent = inbox.received.map(({ body }) => body).join();
    expect(sent).toContain(second);
    expect(sent.indexOf(second)).toBeLessThan(sent.indexOf(first));
  });

  test('a failed webhook is retried only where the provider retries', async () => {
    await controls.configure({ webhookRetryMs: 1 });
    inbox.statuses.push(500);
    await controls.addRide(rider, RIDE);
    await new Promise((resolve) => setTimeout(resolve, 20));
    const isRetried = async () => (await controls.deliveries()).some(({ attempt }) => attempt > 1);
    await expect.poll(isRetried).toBe(!['ridewithgps', 'hammerhead'].includes(id));
  });
});

test('a link and the sample history outlive a restart on a later day', async () => {
  const stateDir = await mkdtemp(join(tmpdir(), 'stand-ins-'));
  const start = (at: number) => startStandIns({ sampleRides: 12, stateDir, now: () => at });
  const first = await start(now);
  const before = await new PlainClient(first.url, 'strava').link('ada');
  const rides = await before.json(PATHS.strava[2]);
  await first.close();

  const second = await start(now + 9 * DAY_MS);
  const after = new PlainClient(second.url, 'strava');
  await after.refresh(before.tokens.refresh_token);
  expect(await after.json(PATHS.strava[2])).toEqual(rides);
  expect(rides).toHaveLength(12 + 3);
  await second.close();
  await rm(stateDir, { recursive: true });
});
