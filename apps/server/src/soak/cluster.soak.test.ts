import { setTimeout as sleep } from 'node:timers/promises';
import { providerId } from '@terrain/contract';
import { expect, onTestFinished, test } from 'vitest';
import { linkSampleProvider, until } from '../testing/index.ts';
import { sampleFitFiles } from '../testing/sampleFiles.ts';
import { startCluster } from './cluster.ts';
import { rideFacts } from './rideFacts.ts';

const RIDERS = 50;
const SAMPLE_RIDES = 12;
const ROLES = ['api', 'api', 'worker', 'worker', 'worker'];
const QUOTA = { limit: 60, windowS: 3 };
const KILLS = 12;
const OTHER_PROVIDERS = providerId.options.filter((id) => id !== 'strava');

/** Every rider links Strava and one other provider that has some of the same rides. */
const providersOf = (index) => ['strava', OTHER_PROVIDERS[index % OTHER_PROVIDERS.length]];

async function beginImports(cluster, riderCount) {
  const [file] = sampleFitFiles(1);
  const apis = cluster.processes.slice(0, 2);
  return Promise.all(
    Array.from({ length: riderCount }, async (_, index) => {
      const rider = await apis[index % apis.length].signIn();
      await rider.call('updateMe', { body: { ftpW: 250, maxHr: 190, from: '2020-01-01' } });
      for (const id of providersOf(index)) await linkSampleProvider(rider, id);
      await rider.call('createImport', { file });
      return rider;
    }),
  );
}

async function isImporting(rider) {
  const { providers } = await rider.call('listProviders');
  const { imports } = await rider.call('listImports');
  return providers.some(({ state }) => state === 'syncing') || imports.some(({ done }) => !done);
}

async function finalRides(cluster, riders) {
  for (const rider of riders) await until(async () => !(await isImporting(rider)), 500);
  await cluster.processes[0].drainJobs();
  return Promise.all(riders.map(rideFacts));
}

async function cleanRun() {
  const cluster = await startCluster({ roles: ['all'], sampleRides: SAMPLE_RIDES });
  try {
    return await finalRides(cluster, await beginImports(cluster, OTHER_PROVIDERS.length));
  } finally {
    await cluster.stop();
  }
}

test(`${RIDERS} riders import through kills and a database crash, within every quota`, async () => {
  const expected = await cleanRun();
  expect(expected.map((rides) => rides.length)).toEqual(expected.map(() => SAMPLE_RIDES + 1));

  const env = { SAMPLE_QUOTA_WINDOW: `${QUOTA.limit}/${QUOTA.windowS}` };
  const cluster = await startCluster({ roles: ROLES, sampleRides: SAMPLE_RIDES, env });
  onTestFinished(() => cluster.stop());
  const controls = Object.values(cluster.standIns.controls);
  for (const each of controls) await each.setQuota([QUOTA]);
  const riders = await beginImports(cluster, RIDERS);

  for (let kill = 1; kill <= KILLS; kill++) {
    await sleep(Math.random() * 2000);
    await cluster.killAndReplace(Math.floor(Math.random() * ROLES.length));
    if (kill === 5) await cluster.postgres.crash();
  }
  // After the kills: one between a provider's refresh and our commit can cost any client its token.
  for (const rider of riders) {
    const { authorizeUrl } = await rider.call('linkProvider', { params: { id: 'strava' } });
    const athlete = new URL(authorizeUrl).searchParams.get('sample_rider');
    for (const each of controls) await each.expireTokens(athlete);
  }
  expect(await Promise.all(riders.map(isImporting)), 'kills met imports').toContain(true);

  const found = await finalRides(cluster, riders);
  found.forEach((rides, index) => expect(rides).toEqual(expected[index % expected.length]));
  expect((await Promise.all(controls.map((each) => each.violations()))).flat()).toEqual([]);
});
