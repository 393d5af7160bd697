import type { Day, DayRange } from './types.ts';

const DAY_MS = 86_400_000;

/** `month` counts from 0, and may run past either end of the year. */
export function dayOfDate(year: number, month: number, dayOfMonth: number): Day {
  return Date.UTC(year, month, dayOfMonth) / DAY_MS;
}

export function dateOfDay(day: Day): { year: number; month: number; dayOfMonth: number } {
  const date = new Date(day * DAY_MS);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth(), dayOfMonth: date.getUTCDate() };
}

/** From a date such as 2026-06-07. */
export function dayOfIso(isoDate: string): Day {
  return Date.parse(`${isoDate}T00:00:00Z`) / DAY_MS;
}

export function isoOfDay(day: Day): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** The date that this device's clock shows at an instant. */
export function localDayOf(instant: Date): Day {
  return dayOfDate(instant.getFullYear(), instant.getMonth(), instant.getDate());
}

/** 0 for Monday to 6 for Sunday. Day 0 was a Thursday. */
export function weekdayOf(day: Day): number {
  return (((day + 3) % 7) + 7) % 7;
}

export const isWithin = (day: Day, { from, to }: DayRange): boolean => day >= from && day <= to;

export const daysIn = ({ from, to }: DayRange): number => to - from + 1;
