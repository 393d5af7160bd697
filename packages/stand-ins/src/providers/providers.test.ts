import { createHmac } from 'node:crypto';
import { readRideFile } from '@terrain/ride-files';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { SAMPLE_CLIENT, startStandIns } from '../index.ts';
import { CLIENT, PlainClient, startInbox } from '../testing/plainClient.ts';

const RIDE = { startAt: '2026-07-04T06:30:00Z', distanceM: 4000, climbM: 70, powerW: 180 };
const LATER = { ...RIDE, startAt: '2026-07-05T06:30:00Z' };
const [HOUR_MS, DAY_MS] = [3_600_000, 86_400_000];

let now = Date.parse('2026-08-01T10:00:00Z');
const standIns = await startStandIns({ now: () => now });
const inbox = await startInbox();
await standIns.sendWebhooksTo(inbox.url);
afterAll(() => Promise.all([standIns.close(), inbox.close()]));
beforeEach(() => void (inbox.received.length = 0));

async function linked(id, plans = [], answer = {}) {
  const [rider, controls] = [crypto.randomUUID(), standIns.controls[id]];
  await controls.reset();
  const ids = await controls.setRides(rider, plans);
  const client = await new PlainClient(standIns.url, id).link(rider, answer);
  const status = async (path, init?) => (await client.send(path, init)).status;
  return { rider, controls, ids, client, status };
}
const pushed = () => inbox.received.map(({ body }) => JSON.parse(body));
const hmac = (key, body, encoding) => createHmac('sha256', key).update(body).digest(encoding);

describe('Wahoo', () => {
  test('the old pair lives until the new one is used, and the 11th token is refused', async () => {
    const { client, status } = await linked('wahoo');
    const old = client.tokens.refresh_token;
    for (let pair = 2; pair <= 10; pair++) expect((await client.refresh(old)).ok).toBe(true);
    expect(await (await client.refresh(old)).text()).toContain('Too many unrevoked');
    expect(await status('/v1/user')).toBe(200);
    expect(await (await client.refresh(old)).json()).toEqual({ error: 'invalid_grant' });
    now += 61 * DAY_MS;
    expect((await client.refresh()).status).toBe(400);
  });

  test('decimals are strings, and files come from an origin that refuses a token', async () => {
    const { client, controls } = await linked('wahoo', [RIDE, { ...LATER, quirks: ['planned'] }]);
    const [planned, { workout_summary: summary }] = (await client.json('/v1/workouts')).workouts;
    expect(planned.workout_summary).toBeNull();
    expect(summary).toMatchObject({ distance_accum: '4000.0', heart_rate_avg: '0.0' });

    const [ride] = readRideFile(
      new Uint8Array(await (await fetch(summary.file.url)).arrayBuffer()),
    );
    expect(ride.summary).toMatchObject({ distanceM: 4000, climbM: 70 });
    expect((await fetch(summary.file.url, { headers: { authorization: 'Bearer x' } })).status).toBe(
      403,
    );
    expect(await controls.violations()).toMatchObject([{ kind: 'leakedToken' }]);
  });

  test('without its scopes there are no reads and no webhooks', async () => {
    const { rider, controls, status } = await linked('wahoo', [], { grant: 'workouts_read' });
    await controls.addRide(rider, RIDE);
    expect([await status('/v1/workouts'), inbox.received]).toEqual([403, []]);
  });
});

describe('Strava', () => {
  test('a token is renewed only in its last hour, which ends the old refresh token', async () => {
    const { client } = await linked('strava');
    const first = client.tokens;
    await client.refresh();
    expect(client.tokens.access_token).toBe(first.access_token);
    now += 5.5 * HOUR_MS;
    await client.refresh();
    expect(await (await client.refresh(first.refresh_token)).text()).toContain('RefreshToken');
  });

  test('`after` alone flips the order, and summer time shows only in the offset', async () => {
    const { client, ids } = await linked('strava', [RIDE, LATER]);
    const order = async (query) =>
      (await client.json(`/athlete/activities?${query}`)).map(({ id }) => `${id}`);
    expect([await order('after=1'), await order('')]).toEqual([ids, [ids[1], ids[0]]]);
    expect(await client.json(`/activities/${ids[0]}`)).toMatchObject({
      start_date_local: '2026-07-04T08:30:00Z',
      timezone: '(GMT+01:00) Europe/Paris',
      utc_offset: 7200,
    });
  });

  test('effort ids are bare numbers past 2^53, and a manual ride has no streams', async () => {
    const segments = [{ id: 5, name: 'Col', fromM: 1000, toM: 2000 }];
    const plans = [
      { ...RIDE, segments },
      { ...LATER, quirks: ['manual'] },
    ];
    const { client, ids, status } = await linked('strava', plans);
    expect(await (await client.send(`/activities/${ids[0]}`)).text()).toMatch(/"id":\d{19},/);
    expect(await client.json('/segments/5')).toMatchObject({ name: 'Col', average_grade: 1.8 });
    expect(await status(`/activities/${ids[1]}/streams?keys=time`)).toBe(404);
  });

  test('a subscription is made only when the callback echoes the challenge', async () => {
    const { status } = await linked('strava');
    const body = new URLSearchParams({ ...CLIENT, callback_url: inbox.url, verify_token: 'v' });
    const subscribe = () => status('/api/v3/push_subscriptions', { method: 'POST', body });
    await status(`/api/v3/push_subscriptions/9?${new URLSearchParams(CLIENT)}`, {
      method: 'DELETE',
    });
    inbox.statuses.push(403);
    expect([await subscribe(), await subscribe(), await subscribe()]).toEqual([400, 201, 400]);
  });
});

describe('Garmin Connect', () => {
  const backfill = (daysAgo) => {
    const from = Math.floor(now / 1000) - daysAgo * 86_400;
    return `/wellness-api/rest/backfill/activityDetails?summaryStartTimeInSeconds=${from}&summaryEndTimeInSeconds=${from + 30 * 86_400}`;
  };

  test('PKCE is verified, and a spent refresh token is echoed in its refusal', async () => {
    const { client } = await linked('garmin');
    const code = (await client.consent({ approve: '1' })).get('code');
    expect((await client.exchange(code, { code_verifier: 'w'.repeat(43) })).status).toBe(400);
    const spent = client.tokens.refresh_token;
    await client.refresh();
    expect(await (await client.refresh(spent)).text()).toContain(spent);
  });

  test('a window is pushed once, within the reach, the tier and the permission', async () => {
    const startAt = new Date(now - DAY_MS).toISOString();
    const { controls, status } = await linked('garmin', [{ ...RIDE, startAt }]);
    await controls.configure({ reachDays: 40 });
    const statuses = [
      await status(backfill(30)),
      await status(backfill(30)),
      await status(backfill(60)),
    ];
    await controls.configure({ garminTier: 'starter' });
    expect([...statuses, await status(backfill(31))]).toEqual([202, 409, 400, 403]);
    await expect.poll(() => pushed()[0]?.activityDetails[0].samples.length).toBe(577);

    const limited = await linked('garmin', [], { grant: 'ACTIVITY_EXPORT' });
    expect(await limited.status(backfill(30))).toBe(412);
  });

  test('a file is served once, and a deregistration is echoed', async () => {
    const { rider, controls, status } = await linked('garmin');
    await controls.configure({ garminSamples: 'file' });
    await controls.addRide(rider, RIDE);
    const path = pushed()[1].activityFiles[0].callbackURL.split('/garmin')[1];
    expect([await status(path), await status(path)]).toEqual([200, 410]);
    expect(await status('/wellness-api/rest/user/registration', { method: 'DELETE' })).toBe(204);
    await expect.poll(() => pushed().at(-1)).toHaveProperty('deregistrations');
  });
});

test('Ride with GPS lists by last change, and signs with the client secret', async () => {
  const { rider, controls, client, ids } = await linked('ridewithgps', [RIDE, LATER]);
  const since = new Date((now += 1000)).toISOString();
  await controls.configure({ noise: true });
  await controls.editRide(rider, ids[0], { name: 'Renamed' });
  const { trips } = await client.json('/api/v1/trips.json');
  expect(trips.map(({ id }) => `${id}`)).toEqual(ids);
  expect(trips[0]).not.toHaveProperty('track_points');
  const { items } = await client.json(`/api/v1/sync.json?since=${since}`);
  expect(items.map(({ action }) => action)).toEqual(['updated', 'added', 'removed']);
  const [{ headers, body }] = inbox.received;
  expect(headers['x-rwgps-signature']).toBe(hmac(SAMPLE_CLIENT.clientSecret, body, 'hex'));
});

test('Hammerhead counts milliseconds, delays a file, and is silent on a deletion', async () => {
  const { rider, controls, client, status } = await linked('hammerhead');
  await controls.configure({ hammerheadSignature: 'base64' });
  const id = await controls.addRide(rider, { ...RIDE, quirks: ['lateFile'] });
  const { data, perPage } = await client.json('/v1/api/activities?perPage=500');
  expect([perPage, data]).toMatchObject([
    100,
    [{ duration: 576_000, createdAt: '2026-07-04T09:30:00.000Z' }],
  ]);
  const file = `/v1/api/activities/${id}/file`;
  expect([await status(file), await status(file)]).toEqual([404, 200]);
  await controls.deleteRide(rider, id);
  expect(inbox.received).toHaveLength(1);
  const [{ headers, body }] = inbox.received;
  expect(headers['x-hmac-signature']).toBe(hmac(SAMPLE_CLIENT.webhookSecret, body, 'base64'));
});

test('Intervals.icu filters by local time, splits latlng, and lets codes lapse', async () => {
  const plans = [
    { ...RIDE, quirks: ['gaps'] },
    { ...LATER, quirks: ['stravaStub'] },
  ];
  const { client, ids, status } = await linked('intervals', plans);
  const list = '/api/v1/athlete/0/activities';
  expect(await client.json(`${list}?oldest=2026-07-04T08:30:01`)).toMatchObject([
    { source: 'STRAVA' },
  ]);
  const streams = `/api/v1/activity/${ids[0]}/streams?types=`;
  const [latlng, watts] = await client.json(`${streams}latlng,watts`);
  expect([latlng.data[0], latlng.data2[0], watts.data.includes(null)]).toEqual([45.1, 5.7, true]);
  expect([await status(list), await status(`${streams}heartrate`)]).toEqual([422, 422]);

  const code = (await client.consent({ approve: '1' })).get('code');
  now += 121_000;
  expect((await client.exchange(code)).status).toBe(400);
});

test.each([
  ['strava', '/athlete', 403],
  ['wahoo', '/v1/user', 422],
])('a suspended app is refused by %s, though its tokens still refresh', async (id, path, code) => {
  const { controls, client, status } = await linked(id);
  await controls.configure({ appSuspended: true });
  expect([(await client.refresh()).status, await status(path)]).toEqual([200, code]);
});

test.each([
  ['garmin', 'ACTIVITY_EXPORT', 'userPermissionsChange'],
  ['intervals', 'ACTIVITY:READ', 'APP_SCOPE_CHANGED'],
])('%s announces a change of permissions', async (id, scope, event) => {
  const { rider, controls } = await linked(id);
  await controls.changeScopes(rider, [scope]);
  expect(inbox.received[0].body).toMatch(new RegExp(`${event}.*${scope}`));
});

test('order, units and headers vary as the real services are reported to', async () => {
  const hammerhead = await linked('hammerhead', [RIDE, LATER]);
  await hammerhead.controls.configure({ hammerheadOrder: 'oldest' });
  const { data } = await hammerhead.client.json('/v1/api/activities');
  expect(data.map(({ id }) => id)).toEqual(hammerhead.ids);

  const trips = await linked('ridewithgps', [RIDE]);
  await trips.controls.configure({ rideWithGpsSpeedUnit: 'km/h' });
  const { trip } = await trips.client.json(`/api/v1/trips/${trips.ids[0]}.json`);
  expect(trip.track_points[0].s).toBe(25);

  const strava = await linked('strava');
  await strava.controls.configure({ stravaRateHeaders: false });
  expect((await strava.client.send('/athlete')).headers.has('x-ratelimit-usage')).toBe(false);
});
