import { expect, subscribe, test } from './support/fixtures.ts';
import { uploadRidesOn } from './support/sampleRides.ts';

test.use({ viewport: { width: 360, height: 740 } });

test('Acceptance check 6: a segment drawn on one ride lists another that passes it', async ({
  page,
  rider,
  openApp,
  snap,
}) => {
  const [a, b] = await uploadRidesOn(rider, 'High Fold loop', 2);
  await uploadRidesOn(rider, 'Long Acre and back');
  await subscribe(rider);
  await openApp('/segments');
  await expect(page.getByText('No segments yet')).toBeVisible();
  await page.getByRole('button', { name: 'Draw segment' }).click();
  await page.getByRole('button', { name: /Hilly/ }).first().click();

  const map = page.getByTestId('tile-map');
  await expect(map).toHaveAttribute('aria-busy', 'false', { timeout: 60_000 });
  const { lat, lon } = a.stream;
  const { width, height } = await map.boundingBox();
  // The route is centred, north up, and fills the map but for 32 px.
  const [[west, east], [south, north]] = [lon, lat].map((values) => [
    Math.min(...values),
    Math.max(...values),
  ]);
  const shrink = Math.cos((south * Math.PI) / 180);
  const scale = Math.min((width - 64) / (east - west) / shrink, (height - 64) / (north - south));
  const tapAt = (i: number) =>
    map.click({
      position: {
        x: width / 2 + (lon[i] - (west + east) / 2) * shrink * scale,
        y: height / 2 - (lat[i] - (south + north) / 2) * scale,
      },
    });

  await map.click({ position: { x: 4, y: 4 } });
  await expect(page.getByText('That is off the track')).toBeVisible();
  await tapAt(1400);
  await expect(page.getByText('Now tap where it ends')).toBeVisible();
  await tapAt(2300);
  await page.getByRole('button', { name: 'Move the end forward' }).click();
  await snap('segment-drawing');
  await page.getByRole('button', { name: 'Name segment' }).click();
  await page.getByRole('textbox', { name: 'Segment name' }).fill('Up to High Fold');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: '2 attempts' })).toBeVisible();
  await expect(page.getByText(/^At [\d.]+ km: \d+:\d\d behind$/)).toBeVisible();
  await snap('segment');
  const { efforts } = await rider.call('getSegment', {
    params: { id: page.url().split('/').pop() },
  });
  expect(efforts.map(({ rideId }) => rideId).sort()).toEqual([a.id, b.id].sort());
  const onA = efforts.find(({ rideId }) => rideId === a.id);
  expect(Math.abs(onA.startIdx - 1400) + Math.abs(onA.endIdx - 2300)).toBeLessThan(60);
  const dayOfB = new RegExp(` ${Number(b.localDate.slice(8))} \\w+ 2026, .* km/h · \\d+ W`);
  await expect(page.getByRole('radio', { name: dayOfB })).toHaveCount(1);

  await page.getByRole('button', { name: 'Star Up to High Fold' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: 'Starred' }).click();
  await expect(page.getByRole('button', { name: /Up to High Fold.*2 attempts/ })).toBeVisible();
  await snap('segments');
});
