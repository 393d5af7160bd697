import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { prepareStream, readRideFile, RideFileError, unpackStream, writeFit } from './index.ts';
import { gpxOf, gpxTrack, steadyRide, STRAVA_HEADINGS, stravaRow, tcxOf } from './testing/files.ts';
import { readUpload } from './testing/upload.ts';

const ride = steadyRide('2026-06-08T07:00:00Z', 8, { distanceM: 64, utcOffsetS: 7200 });
const fit = writeFit(ride);
const gpx = Buffer.from(gpxOf(gpxTrack(ride)));
const listing = stravaRow({ path: 'activities/1.gpx', name: 'Loop', type: 'Ride' });
const archive = zipSync(
  {
    'activities.csv': [Buffer.from(`${STRAVA_HEADINGS}\n${listing}`), { level: 0 }],
    'activities/1.gpx': gpx,
    'more.zip': [zipSync({ 'a.fit': fit }), { level: 0 }],
  },
  { mtime: '2026-06-08' },
);

const word = fc.constantFrom(
  '-',
  '9e999',
  '1e300',
  '&',
  '<',
  '"',
  '</trk>',
  '<![CDATA[',
  '\0',
  '99',
);
const edit = fc.record({
  place: fc.nat(100_000),
  removed: fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, fc.nat(40)),
  added: fc.oneof(fc.uint8Array({ maxLength: 4 }), word.map(Buffer.from)),
});

const mutationsOf = (original) =>
  fc.array(edit, { minLength: 1, maxLength: 4 }).map((edits) =>
    edits.reduce((bytes, { place, removed, added }) => {
      const at = place % bytes.length;
      const rest = bytes.subarray(at + (removed ?? added.length));
      return Buffer.concat([bytes.subarray(0, at), added, rest]);
    }, original),
  );

/** With no checksum, the damage reaches the message reader. */
const withoutChecksum = (bytes) => bytes.fill(0, Math.max(0, bytes.length - 2));

function expectRidesOrAFault(bytes) {
  let rides;
  try {
    rides = readRideFile(bytes);
  } catch (error) {
    expect(error).toBeInstanceOf(RideFileError);
    return;
  }
  for (const { summary, stream } of rides) {
    const prepared = prepareStream(stream);
    const figures = Object.values(prepared.facts);
    expect(summary.startAt.getUTCFullYear()).toBeGreaterThanOrEqual(1990);
    expect(summary.startAt.getUTCFullYear()).toBeLessThan(2200);
    expect(
      figures.filter((value) => typeof value === 'number' && !(Math.abs(value) < 2 ** 31)),
    ).toEqual([]);
    expect(unpackStream(prepared.bytes).t.every(Number.isInteger)).toBe(true);
  }
}

test.each([
  ['FIT', mutationsOf(fit).map(withoutChecksum)],
  ['GPX', mutationsOf(gpx)],
  ['TCX', mutationsOf(Buffer.from(tcxOf(ride)))],
  ['gzip', mutationsOf(gzipSync(fit))],
])('a damaged %s file gives rides that can be stored, or a named fault', (_, files) => {
  fc.assert(fc.property(files, expectRidesOrAFault), {
    seed: 2026,
    numRuns: 1000,
  });
});

test('a damaged archive gives rides and named faults, and never another error', async () => {
  const endsWell = async (bytes) => {
    expect((await readUpload(bytes)).rides.length).toBeLessThanOrEqual(2);
  };
  await fc.assert(fc.asyncProperty(mutationsOf(archive), endsWell), {
    seed: 2026,
    numRuns: 200,
  });
});
