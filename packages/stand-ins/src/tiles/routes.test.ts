import { heightAt } from '@terrain/sample-rider';
import Fastify from 'fastify';
import { PNG } from 'pngjs';
import { expect, test } from 'vitest';
import { tileRoutes } from './routes.ts';

const app = Fastify();
tileRoutes(app, { now: Date.now });

const peak = { lat: 42.43, lon: -116.08 };

async function pixelAt(layer, z, { lat, lon }) {
  const x = ((lon + 180) / 360) * 2 ** z;
  const y = ((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** z;
  const reply = await app.inject(`/${layer}/${z}/${Math.floor(x)}/${Math.floor(y)}.png`);
  if (reply.statusCode !== 200) return reply.statusCode;
  const at = (Math.floor((y % 1) * 256) * 256 + Math.floor((x % 1) * 256)) * 4;
  return [...PNG.sync.read(reply.rawPayload).data.subarray(at, at + 4)];
}

test("terrain tiles hold the landscape's heights in Mapbox's encoding", async () => {
  const [r, g, b, alpha] = await pixelAt('heights', 12, peak);
  expect(Math.abs(-10_000 + (r * 65_536 + g * 256 + b) * 0.1 - heightAt(peak))).toBeLessThan(15);
  expect(alpha).toBe(255);
});

test('the plain is green', async () => {
  const [r, g, b] = await pixelAt('ground', 13, { lat: 42.45, lon: -116.55 });
  expect(g).toBeGreaterThan(Math.max(r - 10, b + 20));
});

test('there is no tile of a real place, and none too close', async () => {
  expect(await pixelAt('ground', 12, { lat: 45.1, lon: 5.7 })).toBe(404);
  expect(await pixelAt('heights', 13, peak)).toBe(404);
});
