import { CHANNELS, cleanStream, mapChannels } from '@terrain/analytics';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { steadyRide } from '../testing/files.ts';
import { openStream, prepareStream, unpackStream } from '../index.ts';

const reading = fc.oneof(fc.double({ min: -200, max: 200 }), fc.double({ min: 0, max: 1e8 }));
const column = (length, value) =>
  fc
    .array(value, { minLength: length, maxLength: length })
    .map((values) => new Float64Array(values));
const rawStream = fc.nat(40).chain((length) =>
  fc.record({
    t: column(length, fc.integer({ min: -100, max: 3_000_000 })).map((t) => t.sort()),
    ...Object.fromEntries(CHANNELS.map((name) => [name, fc.option(column(length, reading))])),
  }),
);

test('a stored stream is exactly the clean stream', () => {
  fc.assert(
    fc.property(rawStream, (raw) => {
      expect(unpackStream(prepareStream(raw).bytes)).toEqual(cleanStream(raw).stream);
    }),
    { seed: 11, numRuns: 150 },
  );
});

test('a part of a stored stream is that part of the whole', () => {
  fc.assert(
    fc.property(rawStream, fc.subarray([...CHANNELS]), fc.nat(45), (raw, channels, count) => {
      const { stream } = cleanStream(raw);
      const partOf = (name) => (channels.includes(name) && stream[name]?.slice(0, count)) || null;

      expect(openStream(prepareStream(raw).bytes)(channels, count)).toEqual({
        t: stream.t.slice(0, count),
        ...mapChannels(partOf),
      });
    }),
    { seed: 12, numRuns: 150 },
  );
});

test('a stream stored in the first format still opens', () => {
  const stored = Buffer.from(
    'AWJhZGRkZmYGAAAA//9iOtBi2zjvvfaHOe+1GRkBAAAA//9iOtBie/DwZPYDhyezMzICAAAA//9i5Jrox8jICAAAAP//YuJiXMjIyAgAAAD//2JMOcjDyMgIAAAA//9iZJzIzMjICAAAAP//YmRsZWJmZgYAAAD//2Jk3MoIBAAAAAD//2NkZGNkZAQA',
    'base64',
  );
  expect(unpackStream(stored)).toEqual(cleanStream(steadyRide('2026-06-08', 3).stream).stream);
});

test('a stream in a later format is refused', () => {
  expect(() => unpackStream(Uint8Array.of(2, 0))).toThrow('needs a newer release');
});

test('the ends and bounds pass over samples with no position', () => {
  const { stream } = steadyRide('2026-06-08', 3);
  stream.lat[0] = stream.lat[3] = NaN;

  expect(prepareStream(stream)).toMatchObject({
    start: { lat: 46.000072, lon: 7.5 },
    ends: [
      { lat: 46.000072, lon: 7.5 },
      { lat: 46.000144, lon: 7.5 },
    ],
    bounds: { minLat: 46.000072, maxLat: 46.000144, minLon: 7.5, maxLon: 7.5 },
  });
  expect(prepareStream({ ...stream, lat: null })).toMatchObject({ start: null, bounds: null });
});
