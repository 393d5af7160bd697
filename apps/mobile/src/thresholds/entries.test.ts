import { MEASURES } from '../format/measures';
import { coverageOf, readValue } from './entries';

const { metric, imperial } = MEASURES;

test('reads a mass in the rider’s units, with a decimal comma', () => {
  expect(readValue('massKg', '72,5', metric.mass)).toEqual({ value: 72.5 });
  expect(readValue('massKg', '165', imperial.mass).value).toBeCloseTo(74.84, 2);
  expect(readValue('massKg', '40', imperial.mass)).toEqual({
    problem: 'Enter a number from 45 to 661',
  });
});

test.each(['', 'abc', '250.5', '-250', '29', '701'])('refuses an FTP of "%s"', (typed) => {
  expect(readValue('ftpW', typed, metric.power)).toEqual({
    problem: 'Enter a whole number from 30 to 700',
  });
});

test('says which rides an entry covers', () => {
  const entries = ['2026-03-01', '2018-01-01'].map((from) => ({ value: 200, from }));
  expect(coverageOf('2020-01-01', [])).toBe('all your rides');
  expect(
    ['2018-01-01', '2020-01-01', '2026-03-01'].map((from) => coverageOf(from, entries)),
  ).toEqual([
    'rides up to 28 Feb 2026',
    'rides from 1 Jan 2020 to 28 Feb 2026',
    'rides from 1 Mar 2026 on',
  ]);
});
