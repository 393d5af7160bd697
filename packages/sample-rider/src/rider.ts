import { isoOfDay, type Day } from '@terrain/analytics';
import { DAYS_PER_YEAR, seasonOn } from './calendar.ts';

export const SAMPLE_RIDER = { name: 'Sam Rivera', massKg: 72, maxHr: 188, restHr: 52 };

export interface SampleBike {
  /** From 1. */
  number: number;
  name: string;
  massKg: number;
  dragAreaM2: number;
  rollingResistance: number;
}

export const SAMPLE_BIKES: SampleBike[] = [
  { number: 1, name: 'Race bike', massKg: 7.6, dragAreaM2: 0.34, rollingResistance: 0.0046 },
  { number: 2, name: 'Winter bike', massKg: 10.4, dragAreaM2: 0.37, rollingResistance: 0.0056 },
  { number: 3, name: 'Gravel bike', massKg: 9.5, dragAreaM2: 0.39, rollingResistance: 0.0072 },
];

const TEST_INTERVAL_DAYS = 120;

/** Rises over the years, fastest of late, and peaks each summer. */
export function thresholdPowerOn(day: Day, newest: Day): number {
  const yearsAgo = (newest - day) / DAYS_PER_YEAR;
  return (205 + 68 * Math.exp(-yearsAgo / 3.5)) * (1 + 0.025 * seasonOn(day));
}

/** The rider tests three times a year. Oldest first. */
export function ftpTests(oldest: Day, newest: Day): { value: number; from: string }[] {
  const tests = [];
  for (let day = newest - 30; day > oldest - TEST_INTERVAL_DAYS; day -= TEST_INTERVAL_DAYS) {
    tests.push({ value: Math.round(thresholdPowerOn(day, newest)), from: isoOfDay(day) });
  }
  return tests.reverse();
}
