import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { zipOf } from '@terrain/ride-files/testing';
import { allRides, linkInBrowser, providerRow, uploadInBrowser } from './support/connect.ts';
import { expect, test } from './support/fixtures.ts';

const TIER_NAMES = {
  flat: 'Flat',
  rolling: 'Rolling',
  hilly: 'Hilly',
  veryHilly: 'Very hilly',
  mountain: 'Mountain',
};

const folder = resolve(process.env.REAL_RIDES_DIR!);
const expected: {
  file: string;
  isRide: boolean;
  startAt: string;
  tier?: string;
  sameRideAs?: string;
}[] = JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8'));
const distinct = expected.filter(
  ({ file, isRide, sameRideAs }) => isRide && !(sameRideAs && file.includes('.gpx')),
);

test.use({ serverEnv: { SAMPLE_DIR: folder } });

test('real rides arrive from Wahoo in their tiers, and their ZIP adds none', async ({
  page,
  rider,
  snap,
  openApp,
}) => {
  await openApp('/connect');
  await linkInBrowser(page, 'wahoo');
  await expect(providerRow(page, 'wahoo')).toContainText('Linked ·', { timeout: 60_000 });
  await expect(page.getByText(`${distinct.length} rides in your history`)).toBeVisible();

  const files = expected.map(({ file }) => [file, readFileSync(join(folder, file))]);
  await uploadInBrowser(page, { 'rides.zip': zipOf(Object.fromEntries(files)) });
  await expect(page.getByTestId('files')).toContainText('No new rides', { timeout: 60_000 });
  await expect(page.getByTestId('files')).not.toContainText('failed');

  const rides = await allRides(rider);
  expect(rides).toHaveLength(distinct.length);
  for (const { file, startAt, tier } of distinct.filter(({ tier }) => tier)) {
    const ride = rides.find(
      (each) => Math.abs(Date.parse(each.startAt) - Date.parse(startAt)) <= 60_000,
    );
    expect(ride?.tier, file).toBe(tier);
  }

  await page.getByRole('button', { name: 'Continue' }).click();
  await snap('real-home');
  for (const [tier, name] of Object.entries(TIER_NAMES)) {
    const newest = rides.find((ride) => ride.tier === tier)!;
    await page.getByRole('button', { name: new RegExp(`^${name}, `) }).click();
    await expect(page.getByRole('button', { name: newest.name! }).first()).toBeVisible();
    await page.goBack();
  }
});
