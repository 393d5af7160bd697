import { expect, test } from 'vitest';
import { STRAVA_HEADINGS, stravaRow, zipOf } from '../testing/files.ts';
import { readUpload } from '../testing/upload.ts';

const ROW = { path: '', name: 'No computer', type: 'Ride', distanceM: '40000.0', climbM: '700.0' };
const read = (changes, headings = STRAVA_HEADINGS) =>
  readUpload(zipOf({ 'activities.csv': `${headings}\n${stravaRow({ ...ROW, ...changes })}` }));

test('a row with no file is a ride of totals, even in an export with no files at all', async () => {
  const row =
    '7,"Jun 8, 2026, 7:00:00 AM",Shops,E-Bike Ride,,5400,24.85,,,false,,Cargo,,,,,5000.0,40000.0,,,700.0';
  const reading = await readUpload(zipOf({ 'activities.csv': `${STRAVA_HEADINGS}\n${row}` }));

  expect(reading).toMatchObject({ failed: {}, fileCount: 2 });
  expect(reading.rides.map(({ summary }) => summary)).toMatchObject([
    {
      name: 'Shops',
      kind: 'ebike',
      startAt: new Date('2026-06-08T07:00:00Z'),
      distanceM: 40_000,
      movingS: 5000,
      elapsedS: 5400,
      climbM: 700,
      avgPowerW: null,
      bike: { name: 'Cargo' },
    },
  ]);
});

test.each([
  ['Sep 8, 2026, 7:05:09 PM', '19:05:09'],
  ['Sep 8, 2026, 12:05:09\u202fAM', '00:05:09'],
  ['Sep 8, 2026, 12:05:09 PM', '12:05:09'],
  ['8 Sept 2026, 19:05:09', '19:05:09'],
  ['08.09.2026, 19:05:09', '19:05:09'],
  ['08.09.2026 19:05', '19:05:00'],
  ['8 sept. 2026 à 19:05:09', '19:05:09'],
  ['8 set 2026, 19:05:09', '19:05:09'],
  ['8 de set. de 2026 19:05:09', '19:05:09'],
  ['8 сент. 2026 г., 19:05:09', '19:05:09'],
  ['2026/09/08 7:05:09', '07:05:09'],
  ['2026-09-08 19:05:09', '19:05:09'],
])('%s is 8 September at %s UTC', async (date, time) => {
  const [{ summary }] = (await read({ date })).rides;
  expect(summary.startAt).toEqual(new Date(`2026-09-08T${time}Z`));
});

test.each([
  ['0.0', null],
  ['', null],
  ['"700,5"', 700.5],
  ['"1,200.5"', 1200.5],
  ['"1.200,5"', 1200.5],
  ['1\u00a0200', 1200],
  ['700.2999877929688', 700.2999877929688],
])('a climb of "%s" is %s', async (climbM, expected) => {
  expect((await read({ climbM })).rides[0].summary.climbM).toBe(expected);
});

test.each([
  [{ date: '06/08/2026 07:00' }, 'date "06/08/2026 07:00"'],
  [{ date: '31.02.2026, 07:00:00' }, 'date "31.02.2026, 07:00:00"'],
  [{ date: 'Jun 8, 2026' }, 'date "Jun 8, 2026"'],
  [{ date: '2026/6/8 下午7:00:00' }, 'date "2026/6/8 下午7:00:00"'],
  [{ distanceM: '40.000' }, 'distance "40.000"'],
  [{ climbM: '700 ft' }, 'climb "700 ft"'],
])('%o is not guessed at', async (changes, cause) => {
  const { rides, failed } = await read(changes);
  expect(rides).toEqual([]);
  expect(failed).toEqual({ 'No computer': expect.stringContaining(cause) });
});

test("a distance that is only in the rider's units is not guessed at", async () => {
  const csv = `Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Elapsed Time,Distance,Commute,Activity Gear,Filename
    1,2019-06-08 07:00:00,No computer,Ride,,3600,25.0,false,,
    2,2019-06-09 07:00:00,Recorded,Ride,,3600,25.0,false,,activities/2.gpx`;
  const { rides, failed } = await readUpload(zipOf({ 'activities.csv': csv }));
  expect(rides).toEqual([]);
  expect(failed).toEqual({ 'No computer': expect.stringContaining('distance in metres') });
});

test("another program's activities.csv is passed over", async () => {
  const reading = await read({}, 'Id,When,Title,Sport');
  expect(reading).toEqual({ rides: [], skipped: [], failed: {}, fileCount: 1 });
});
