import { expect, it } from 'vitest';
import {
  bearingDeg,
  cleanStream,
  decodePolyline,
  haversineM,
  mapChannels,
  routePolyline,
  streamFromJson,
  streamToJson,
} from './index.ts';

const streamOf = (columns) => streamFromJson({ ...mapChannels(() => null), ...columns });
const clean = (columns) => streamToJson(cleanStream(streamOf(columns)).stream);

it('drops samples that go back in time and merges those in one second', () => {
  expect(
    clean({ t: [0, 1, 1.5, 0, 2], powerW: [1, 2, 3, 4, 5], hr: [90, 91, null, 93, 94] }),
  ).toMatchObject({
    t: [0, 1, 2],
    powerW: [1, 3, 5],
    hr: [90, 91, 94],
  });
});

it('takes an all-zero or empty channel as absent, but not 0 m or 0 °C', () => {
  const zeros = [0, 0];
  expect(
    clean({
      t: [0, 1],
      powerW: zeros,
      speedMs: zeros,
      distanceM: zeros,
      hr: [null, null],
      altM: zeros,
      tempC: zeros,
    }),
  ).toMatchObject({
    powerW: null,
    speedMs: null,
    distanceM: null,
    hr: null,
    altM: zeros,
    tempC: zeros,
  });
});

it('measures distance along the positions, past samples with no fix', () => {
  expect(
    clean({ t: [0, 1, 2, 3], lat: [0, 50, 50.0005, 50.001], lon: [0, 8, null, 8] }),
  ).toMatchObject({
    lat: [null, 50, null, 50.001],
    distanceM: [null, 0, null, 111.2],
  });
});

it('gives distance and heading across the date line', () => {
  const [west, east] = [
    { lat: 0, lon: 179.5 },
    { lat: 0, lon: -179.5 },
  ];
  expect(haversineM(west, east)).toBeCloseTo(111_195, 0);
  expect([bearingDeg(west, east), bearingDeg(east, west)]).toEqual([90, 270]);
});

it('outlines a long winding loop in 150 points that keep its ends and length', () => {
  const t = Array.from({ length: 36_001 }, (_, i) => i);
  const angle = (i) => (i / 36_000) * 2 * Math.PI;
  const radius = (i) => 0.2 + 0.02 * Math.sin(angle(i) * 9);
  const { stream } = cleanStream(
    streamOf({
      t,
      lat: t.map((i) => 45 + radius(i) * Math.sin(angle(i))),
      lon: t.map((i) => 7 + radius(i) * Math.cos(angle(i))),
    }),
  );
  const outline = decodePolyline(routePolyline(stream));
  const lengthM = outline
    .slice(1)
    .reduce((sum, point, i) => sum + haversineM(outline[i], point), 0);
  expect(outline).toHaveLength(150);
  expect([outline[0], outline[149]]).toEqual([
    { lat: 45, lon: 7.2 },
    { lat: 45, lon: 7.2 },
  ]);
  expect(lengthM / stream.distanceM[36_000]).toBeGreaterThan(0.98);
  expect(routePolyline(streamOf({ t: [0], lat: [45], lon: [7] }))).toBeNull();
});

it('keeps a speed just above a standstill above it', () => {
  expect(clean({ t: [0, 1, 2], speedMs: [0.498, 0.5, 0.502] }).speedMs).toEqual([0.5, 0.5, 0.51]);
});
