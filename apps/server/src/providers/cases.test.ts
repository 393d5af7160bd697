import type { ProviderId } from '@terrain/contract';
import { remoteControls, type RidePlan } from '@terrain/stand-ins';
import { afterEach, expect, test } from 'vitest';
import { allRides, athleteAt, finishImports, ridePlan, type Athlete } from '../testing/athlete.ts';
import { testClock, until, type Rider } from '../testing/index.ts';
import { serverForThisFile } from '../testing/serverPerFile.ts';

const HOUR_MS = 3_600_000;
const STREAMS = /streams$/;
const clock = testClock();
const server = await serverForThisFile({ clock, env: { SAMPLE_RIDES: '0' } });
const plan = (daysAgo: number, rest?: Partial<RidePlan>) => ridePlan(clock.now(), daysAgo, rest);
const finish = (...athletes: Athlete[]) => finishImports(server, clock, ...athletes);
const COL = { id: 555, name: 'Col', fromM: 1000, toM: 2000 };

async function athleteWith(provider: ProviderId, plans: RidePlan[], rider?: Rider) {
  const athlete = await athleteAt(server.url, rider ?? (await server.signIn()), provider);
  return { ...athlete, ids: await athlete.controls.setRides(athlete.key, plans) };
}

async function imported(provider: ProviderId, plans: RidePlan[], rider?: Rider) {
  const athlete = await athleteWith(provider, plans, rider);
  await athlete.link();
  await finish(athlete);
  return athlete;
}

const disconnect = ({ rider, provider }: Athlete, rides: 'keep' | 'delete') =>
  rider.call('disconnectProvider', { params: { id: provider }, query: { rides } });

afterEach(async () => {
  for (const controls of Object.values(remoteControls(`${server.url}/stand-ins`))) {
    expect(await controls.violations()).toEqual([]);
    await controls.reset();
  }
});

test('I1: after a 429 and a restart, the import goes on where it was', async () => {
  const plans = Array.from({ length: 1585 }, (_, i) =>
    plan(i + 1, i < 20 ? {} : { quirks: ['manual'] }),
  );
  const strava = await athleteWith('strava', plans);
  await strava.controls.fail({ answer: 429, path: 'athlete/activities', after: 2 });
  await strava.link();
  await server.drainJobs();
  // The second page repeats the first one's last ride.
  expect(await strava.status()).toMatchObject({ state: 'syncing', rideCount: 399 });

  await server.restart();
  await strava.controls.fail({ answer: 429, path: 'streams', after: 10 });
  await finish(strava);

  const calls = (await strava.controls.calls()).filter(({ status }) => status === 200);
  const [resumed] = calls;
  expect(Number(resumed.query.before)).toBe(Date.parse(plans[398].startAt) / 1000 + 1);
  expect(new Set(calls.map((call) => JSON.stringify(call))).size).toBe(calls.length);
  expect(calls.filter(({ path }) => STREAMS.test(path))).toHaveLength(20);
  expect(await strava.status()).toMatchObject({ state: 'linked', rideCount: 1585 });
});

test('I4: a wrong client secret is our error, asks for no relink, and heals', async () => {
  const strava = await imported('strava', [plan(1)]);
  const body = { errors: [{ resource: 'Application', field: '', code: 'invalid' }] };
  await strava.controls.fail({ answer: 401, path: 'oauth/token', body });
  clock.advance(7 * HOUR_MS);
  await strava.sync();
  await server.drainJobs();
  expect(await strava.status()).toMatchObject({ state: 'error', problem: 'service-refused' });

  await finish(strava);
  expect(await strava.status()).toMatchObject({ state: 'linked', problem: null });
});

test("I4: where both read the same, another rider's refresh tells a revocation from our error", async () => {
  const [withdrawn, other] = [await imported('hammerhead', []), await imported('hammerhead', [])];
  await withdrawn.controls.revoke(withdrawn.key);
  clock.advance(24 * HOUR_MS);
  await withdrawn.sync();
  await server.drainJobs();
  expect((await withdrawn.status()).problem).toBe('service-refused');

  await other.sync();
  await finish(other, withdrawn);
  expect([(await withdrawn.status()).state, (await other.status()).state]).toEqual([
    'revoked',
    'linked',
  ]);
});

test('I4: two jobs that meet one expired token make one refresh, and its token is saved', async () => {
  const strava = await imported('strava', []);
  const { controls, key } = strava;
  for (const daysAgo of [1, 2, 3]) await controls.addRide(key, plan(daysAgo), 'hold');
  clock.advance(7 * HOUR_MS);
  await controls.reset();
  await controls.addRide(key, plan(4), 'hold');
  await Promise.all([controls.releaseWebhooks(), strava.sync()]);
  await finish(strava);
  await strava.sync();
  await finish(strava);

  expect((await controls.calls()).filter(({ path }) => path === '/oauth/token')).toHaveLength(1);
  expect(await strava.status()).toMatchObject({ state: 'linked', rideCount: 4 });
});

test('I6: a provider that gives 30 days says so, and advises the archive', async () => {
  const garmin = await athleteWith('garmin', [plan(10), plan(400)]);
  await garmin.controls.configure({ reachDays: 30 });
  const earliestMs = +clock.now() - 30 * 24 * HOUR_MS;
  await garmin.link();
  await until(async () => (await garmin.status()).rideCount > 0);
  await finish(garmin);

  const { rideCount, reach, archiveAdvice } = await garmin.status();
  expect([rideCount, reach.kind, archiveAdvice?.reason]).toEqual([1, 'limited', 'limited-history']);
  expect(Math.abs(Date.parse(reach.since) - earliestMs)).toBeLessThan(HOUR_MS);
});

test('I9: a ride deleted at its only source goes, with its efforts', async () => {
  const strava = await imported('strava', [
    plan(1, { distanceM: 40_000 }),
    plan(2, { distanceM: 30_000, segments: [COL] }),
  ]);
  const effortCounts = async () =>
    (await strava.rider.call('listSegments')).segments.map(({ effortCount }) => effortCount);
  expect(await effortCounts()).toEqual([1]);

  await strava.controls.deleteRide(strava.key, strava.ids[1]);
  await server.drainJobs();
  expect(await allRides(strava.rider)).toMatchObject([{ distanceM: 40_000 }]);
  expect((await effortCounts()).filter(Boolean)).toEqual([]);
});

test.each(['strava', 'wahoo', 'ridewithgps', 'intervals'] as const)(
  "I10: a ride cropped at %s keeps its id, its comments and the rider's edits",
  async (provider) => {
    const athlete = await imported(provider, [plan(1, { distanceM: 80_000, climbM: 700 })]);
    const { rider, controls, key, ids } = athlete;
    const [{ id, tier }] = await allRides(rider);
    const params = { id };
    await rider.call('updateRide', { params, body: { name: 'Mine' } });
    await rider.call('addComment', { params, body: { id: crypto.randomUUID(), body: 'Windy' } });

    await controls.editRide(key, ids[0], { distanceM: 40_000, name: 'Theirs' }, 'drop');
    await athlete.sync();
    await finish(athlete);

    expect(tier).toBe('rolling');
    expect(await allRides(rider)).toMatchObject([{ id, tier: 'veryHilly', name: 'Mine' }]);
    expect((await rider.call('getStream', { params })).distanceM?.at(-1)).toBeCloseTo(40_000, -1);
    expect((await rider.call('listComments', { params })).comments).toHaveLength(1);
  },
);

test.each(['strava', 'ridewithgps', 'intervals'] as const)(
  'I13: power that %s only estimated is no power, and loses to a measured copy',
  async (provider) => {
    const { rider } = await imported(provider, [
      plan(1, { powerW: 180, quirks: ['estimatedPower'] }),
    ]);
    const [ride] = await allRides(rider);
    expect(ride).toMatchObject({ avgPowerW: null, npW: null, streamState: 'ready' });
    expect((await rider.call('getStream', { params: { id: ride.id } })).powerW).toBeNull();

    await imported('wahoo', [{ ...plan(1, { powerW: 150 }), startAt: ride.startAt }], rider);
    expect(await allRides(rider)).toMatchObject([
      { id: ride.id, provider: 'wahoo', avgPowerW: 150 },
    ]);
  },
);

test.each(['strava', 'hammerhead'] as const)(
  'I15: after "Delete ride data", %s brings new rides only, until it is linked afresh',
  async (provider) => {
    const athlete = await imported(provider, [plan(2), plan(3)]);
    const { rider, controls, key } = athlete;
    await rider.call('deleteRideData');
    clock.advance(48 * HOUR_MS);
    await controls.reset();
    await controls.addRide(key, plan(0, { name: 'New' }), 'drop');
    await athlete.sync();
    await finish(athlete);
    expect(await allRides(rider)).toMatchObject([{ name: 'New' }]);
    expect(await athlete.calledPaths(/(streams|file)$/)).toHaveLength(1);

    await disconnect(athlete, 'keep');
    await server.drainJobs();
    await athlete.link();
    await finish(athlete);
    expect(await allRides(rider)).toHaveLength(3);
  },
);

test("a stream with power spares Strava's call, and Strava's efforts are placed on it", async () => {
  const ride = plan(1, { powerW: 200, bike: 'Blue' });
  const wahoo = await imported('wahoo', [ride]);
  const strava = await imported('strava', [{ ...ride, segments: [COL] }], wahoo.rider);
  const [{ id }] = await allRides(strava.rider);

  expect(await strava.calledPaths(STREAMS)).toEqual([]);
  const { efforts } = await strava.rider.call('listRideEfforts', { params: { id } });
  expect(efforts).toMatchObject([{ startIdx: 100, endIdx: 200, elapsedS: 100 }]);

  await disconnect(wahoo, 'delete');
  await finish(strava);
  expect(await allRides(strava.rider)).toMatchObject([
    { id, streamState: 'ready', avgPowerW: 200 },
  ]);
  expect(await strava.calledPaths(STREAMS)).toHaveLength(1);
});

test('"keep" first fetches the streams that were spared, as no later call could', async () => {
  const ride = plan(1, { powerW: 200 });
  const wahoo = await imported('wahoo', [ride]);
  const strava = await imported('strava', [ride], wahoo.rider);
  await disconnect(strava, 'keep');
  expect((await strava.status()).state).toBe('not-linked');
  await server.drainJobs();
  await disconnect(wahoo, 'delete');

  expect(await strava.controls.isAuthorized(strava.key)).toBe(false);
  expect(await allRides(strava.rider)).toMatchObject([
    { provider: 'strava', streamState: 'ready' },
  ]);
});

test('one bike is one bike across providers', async () => {
  const { rider } = await imported('strava', [plan(1, { bike: 'Blue Roadster' })]);
  await imported('intervals', [plan(2, { bike: 'Blue Roadster' })], rider);
  await imported('ridewithgps', [plan(3, { bike: 'Blue Roadster' })], rider);
  const { bikes } = await rider.call('listBikes');
  expect(bikes).toMatchObject([{ name: 'Blue Roadster' }]);
  expect((await allRides(rider)).map(({ bikeId }) => bikeId)).toEqual(Array(3).fill(bikes[0].id));
});

test('bad rides are named with their causes, block no other, and a sync tries them again', async () => {
  const hammerhead = await athleteWith('hammerhead', [
    plan(1, { name: 'Withheld' }),
    plan(2, { name: 'Late', quirks: ['lateFile'] }),
    plan(3, { name: 'Garbled' }),
    plan(4, { name: 'Fine' }),
  ]);
  const { controls, ids } = hammerhead;
  await controls.fail({ answer: 500, path: `${ids[0]}/file`, times: 8 });
  await controls.fail({ answer: 200, path: `${ids[2]}/file`, body: 'not a ride file' });
  await hammerhead.link();
  await finish(hammerhead);
  expect(await hammerhead.status()).toMatchObject({
    state: 'linked',
    rideCount: 2,
    failedCount: 2,
    failed: [
      { name: 'Withheld', cause: 'not-delivered' },
      { name: 'Garbled', cause: 'unreadable' },
    ],
  });

  await hammerhead.sync();
  await finish(hammerhead);
  expect(await hammerhead.status()).toMatchObject({ rideCount: 4, failed: [] });
});

test('what a provider cannot give is skipped and counted, and a summary alone is kept', async () => {
  const wahoo = await imported('wahoo', [
    plan(1, { quirks: ['noFile'] }),
    plan(2, { quirks: ['nullTotals'] }),
    plan(-3, { quirks: ['planned'] }),
    plan(4, { quirks: ['thirdParty'] }),
  ]);
  const stubs = Array.from({ length: 210 }, (_, i) => plan(i + 1, { quirks: ['stravaStub'] }));
  const intervals = await imported('intervals', [...stubs, plan(300, { quirks: ['manual'] })]);

  expect((await wahoo.status()).skipped).toEqual([{ cause: 'withheld', count: 1 }]);
  expect(await allRides(wahoo.rider)).toMatchObject([
    { streamState: 'none', distanceM: 6000 },
    { streamState: 'ready', distanceM: expect.closeTo(6000, -1) },
  ]);
  expect((await intervals.status()).skipped).toEqual([{ cause: 'withheld', count: 210 }]);
  expect(await allRides(intervals.rider)).toMatchObject([{ streamState: 'none' }]);
});

test('a ride that slips between two pages is found by listing again', async () => {
  const plans = Array.from({ length: 110 }, (_, i) => plan(i + 1, { quirks: ['noFile'] }));
  const wahoo = await athleteWith('wahoo', plans);
  await wahoo.controls.fail({ answer: 429, path: 'page=2', retryAfterS: 600 });
  await wahoo.link();
  await server.drainJobs();
  await wahoo.controls.deleteRide(wahoo.key, wahoo.ids[0]);
  await finish(wahoo);
  const externalIds = (await allRides(wahoo.rider)).map(({ externalId }) => externalId);
  expect(externalIds).toEqual(wahoo.ids.slice(1));
});

test('an outage shows as an error, and the import goes on when it ends', async () => {
  const wahoo = await athleteWith('wahoo', [plan(1)]);
  await wahoo.link();
  await finish(wahoo);
  await wahoo.controls.fail({ answer: 503, times: 1000 });
  await wahoo.sync();
  await server.drainJobs();
  for (let retry = 1; retry < 7; retry++) {
    clock.advance(60_000);
    await server.runDeferredJobs();
  }
  expect(await wahoo.status()).toMatchObject({
    state: 'error',
    problem: 'provider-failing',
    progress: { resumesAt: expect.any(String) },
  });
  await wahoo.controls.reset();
  await finish(wahoo);
  expect((await wahoo.status()).state).toBe('linked');
});

test("Garmin's pushes give the same ride in any order, and an edit leaves its samples", async () => {
  const garmin = await athleteWith('garmin', []);
  const { controls, key, rider } = garmin;
  await controls.configure({ garminTier: 'starter', garminPermissions: 'array' });
  await garmin.link();
  await finish(garmin);
  await controls.addRide(key, plan(3, { quirks: ['noDetails'] }));
  await controls.configure({ garminDetailsFirst: true });
  const id = await controls.addRide(key, plan(1, { powerW: 200 }));
  await controls.editRide(key, id, { climbM: 130 });
  await finish(garmin);

  expect(await allRides(rider)).toMatchObject([
    { tier: 'mountain', streamState: 'ready', avgPowerW: 200 },
    { streamState: 'none' },
  ]);
});

test('senseless pushes lose nothing that comes with them', async () => {
  const garmin = await athleteWith('garmin', []);
  await garmin.controls.configure({ garminTier: 'starter' });
  await garmin.link();
  const userId = await garmin.controls.athleteId(garmin.key);
  const startS = Date.UTC(2025, 0) / 1000;
  const details = (activityId: number, summary: object, timesS: number[] = []) => ({
    userId,
    activityId,
    summary: { activityType: 'CYCLING', startTimeInSeconds: startS + activityId * 1e5, ...summary },
    samples: timesS.map((s) => ({ startTimeInSeconds: s, powerInWatts: 1e300, heartRate: -4 })),
  });
  await garmin.controls.postWebhook({
    activityDetails: [
      details(1, { activityName: 'A\0\ud800', distanceInMeters: -1, durationInSeconds: 0.5 }),
      details(2, { startTimeOffsetInSeconds: 0.25, distanceInMeters: 1e300 }, [0, 1e15, -1e15]),
      details(3, { startTimeInSeconds: 'soon' }),
      details(4, { activityName: 'Fine', distanceInMeters: 6000 }),
      null,
    ],
  });
  await finish(garmin);
  expect((await allRides(garmin.rider)).map(({ name }) => name)).toEqual(['Fine', 'A']);
  expect((await garmin.status()).failed).toHaveLength(2);
});

test('deleting the account deauthorizes every provider, also one that is down', async () => {
  const strava = await imported('strava', [plan(1)]);
  const wahoo = await imported('wahoo', [], strava.rider);
  await wahoo.controls.fail({ answer: 503, path: 'permissions' });
  await strava.rider.call('deleteAccount');
  await server.drainJobs();
  await server.runDeferredJobs();
  for (const { controls, key } of [strava, wahoo])
    expect(await controls.isAuthorized(key)).toBe(false);
});
