import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { weatherRoutes } from './routes.ts';

const app = Fastify();
weatherRoutes(app, { now: () => Date.parse('2026-06-20T10:00:00Z') });

const usual = {
  latitude: '42.4',
  longitude: '-116.3',
  start_date: '2026-06-01',
  end_date: '2026-06-01',
  hourly: 'wind_speed_10m',
};
const ask = (query, dataset = 'archive') =>
  app.inject({ url: `/v1/${dataset}`, query: { ...usual, ...query } });
const windsOf = async (...question) => (await ask(...question)).json().hourly.wind_speed_10m;

test('gives whole GMT days, in km/h unless asked otherwise', async () => {
  const { hourly, hourly_units } = (await ask({ end_date: '2026-06-02' })).json();

  expect(hourly_units).toEqual({ time: 'iso8601', wind_speed_10m: 'km/h' });
  expect([hourly.time[0], hourly.time.at(-1)]).toEqual(['2026-06-01T00:00', '2026-06-02T23:00']);
  expect((await windsOf({ wind_speed_unit: 'ms' }))[0] * 3.6).toBeCloseTo(
    hourly.wind_speed_10m[0],
    0,
  );
});

test('several points give an array, and a real place has only nulls', async () => {
  const [sample, real] = (await ask({ latitude: '42.4,48.1', longitude: '-116.3,11.5' })).json();

  expect(sample).not.toHaveProperty('location_id');
  expect(sample.hourly.wind_speed_10m).not.toContain(null);
  expect(real).toMatchObject({ location_id: 1, hourly: { wind_speed_10m: Array(24).fill(null) } });
});

test('the last five days are in the forecast and not in the archive', async () => {
  const recent = { start_date: '2026-06-15', end_date: '2026-06-15' };

  expect(await windsOf(recent)).toEqual(Array(24).fill(null));
  expect(await windsOf(recent, 'forecast')).not.toContain(null);
});

test.each([{ latitude: '91' }, { end_date: '2026-05-31' }, { hourly: 'gusts' }])(
  '%j is refused',
  async (query) => {
    const reply = await ask(query);
    expect([reply.statusCode, reply.json()]).toEqual([
      400,
      { error: true, reason: expect.any(String) },
    ]);
  },
);
