import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { expect, subscribe, test } from './support/fixtures.ts';
import { uploadRidesOn } from './support/sampleRides.ts';

// With less motion nothing plays by itself, which software rendering could not keep up with.
test.use({ viewport: { width: 360, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

const figureOf = (page: Page, name: string) =>
  page.getByRole('group', { name }).getByTestId('cursor-text').first();
const clockOf = (page: Page) => page.getByTestId('playback-clock').getByTestId('cursor-text');
const secondsOf = (clock: string) =>
  clock.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);

async function seek(page: Page, share: number) {
  const slider = page.getByRole('slider', { name: 'Position in the ride' });
  const before = await clockOf(page).innerText();
  await slider.click({ position: { x: (await slider.boundingBox()).width * share, y: 30 } });
  await expect(clockOf(page)).not.toHaveText(before);
  return secondsOf(await clockOf(page).innerText());
}

/** The map's own pixels, once every tile is drawn. */
async function settledFrame(page: Page) {
  const map = page.getByTestId('tile-map');
  await expect(page.getByTestId('plain-map')).toBeHidden({ timeout: 60_000 });
  await expect(map).toHaveAttribute('aria-busy', 'false', { timeout: 60_000 });
  const style = '[role=group] ~ * { visibility: hidden }';
  const { width, height, data } = PNG.sync.read(await map.screenshot({ style }));
  const rgbAt = (x: number, y: number) =>
    data.subarray((y * width + x) * 4, (y * width + x) * 4 + 3);
  const grid = (from: number, to: number) =>
    Array.from({ length: 900 }, (_, i) =>
      rgbAt(
        Math.floor(((i % 30) / 30) * width),
        Math.floor((from + ((to - from) * i) / 900) * height),
      ),
    );
  const isSky = ([r, g, b]) => b > g && b > r + 15;
  const skyline = Array.from({ length: width }, (_, x) => {
    let y = 0;
    while (y < height - 1 && isSky(rgbAt(x, y))) y++;
    return y;
  });
  return { ground: grid(0.4, 1), skylineReliefPx: Math.max(...skyline) - Math.min(...skyline) };
}

test('Acceptance check 7: Fly shows the paywall, and opens once a purchase succeeds', async ({
  page,
  rider,
  openApp,
  snap,
}) => {
  const [ride] = await uploadRidesOn(rider, 'Long Acre and back');
  await page.route('**/tiles/**', (route) => route.fulfill({ status: 503 }));
  await openApp(`/rides/${ride.id}`);
  const slider = page.getByRole('slider', { name: 'Position in the ride' });
  const paywall = page.getByRole('dialog', { name: 'Get more from every ride' });
  const buy = async (outcome: string) => {
    await page.evaluate((value) => localStorage.setItem('billing-outcome', value), outcome);
    await paywall.getByRole('button', { name: 'Subscribe' }).click();
  };

  await page.getByRole('button', { name: 'Fly' }).first().click();
  await buy('fail');
  await expect(paywall.getByRole('alert')).toContainText('The purchase failed');
  await buy('cancel');
  await expect(paywall.getByRole('alert')).toBeHidden();
  await expect(slider).toBeHidden();
  expect((await rider.call('getMe')).isPro).toBe(false);

  await buy('succeed');
  await expect(slider).toBeVisible();
  await expect(paywall).toBeHidden();
  const map = page.getByRole('group', { name: 'Map of the route' }).last();
  await expect.poll(() => map.boundingBox()).toMatchObject({ x: 0, y: 0, width: 360 });
  await expect(page.getByText('Terrain needs a connection')).toBeVisible();
  await snap('flyover-no-terrain');

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page).toHaveURL(new RegExp(`/rides/${ride.id}$`));
});

test('the flyover draws terrain, and its camera and readouts follow the ride', async ({
  page,
  rider,
  openApp,
  snap,
}) => {
  test.slow();
  const [{ id, stream }] = await uploadRidesOn(rider, 'Up to Eagle Tarn');
  await subscribe(rider);
  await openApp(`/rides/${id}/fly`);

  const frames = [];
  for (const share of [0.25, 0.55]) {
    // Sample streams have one sample for each moving second.
    const second = await seek(page, share);
    await expect(figureOf(page, 'Heart rate')).toHaveText(String(stream.hr[second]));
    expect(Number(await figureOf(page, 'Speed').innerText())).toBeCloseTo(
      stream.speedMs[second] * 3.6,
      0,
    );
    await expect(page.getByRole('group', { name: 'Wind' })).toHaveText(
      /\d+\.\dkm\/h (head|tail|cross)$/,
    );
    frames.push(await settledFrame(page));
    await snap(`flyover-${share * 100}`);
  }

  for (const { ground, skylineReliefPx } of frames) {
    expect(ground.filter(([, g, b]) => g > b + 10).length, 'land').toBeGreaterThan(400);
    expect(new Set(ground.map(String)).size, 'shading').toBeGreaterThan(100);
    expect(skylineReliefPx, 'a flat map has a level horizon').toBeGreaterThan(10);
  }
  const [first, second] = frames.map(({ ground }) => ground);
  const changed = first.filter((rgb, i) => Math.abs(rgb[1] - second[i][1]) > 8);
  expect(changed.length, 'the camera moved').toBeGreaterThan(400);
});

test('Replay is free, plays a stretch to its end, and plays it again', async ({
  page,
  rider,
  openApp,
  snap,
}) => {
  const [{ id }] = await uploadRidesOn(rider, 'Long Acre and back');
  await page.route('**/tiles/**', (route) => route.fulfill({ status: 503 }));
  await openApp(`/rides/${id}/replay?startIdx=100&endIdx=130`);
  await page.getByRole('radio', { name: '16×' }).click();
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect(clockOf(page)).toHaveText('0:30');
  const [cursor, finish] = ['cursor', 'finish'].map((pin) => page.getByTestId(`map-${pin}`));
  await expect
    .poll(
      async () => Math.round((await cursor.boundingBox()).x - (await finish.boundingBox()).x) || 0,
    )
    .toBe(0);
  await snap('replay');

  await page.getByRole('radio', { name: '1×' }).click();
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect(clockOf(page)).toHaveText(/^0:0\d$/);
});
