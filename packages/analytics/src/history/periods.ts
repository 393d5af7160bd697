import { dateOfDay, dayOfDate, daysIn, weekdayOf } from './days.ts';
import type { Day, DayRange } from './types.ts';

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** The week (from Monday), month or year that holds a day. */
export function periodOf(day: Day, unit: PeriodUnit): DayRange {
  if (unit === 'week') {
    const monday = day - weekdayOf(day);
    return { from: monday, to: monday + 6 };
  }
  const { year, month } = dateOfDay(day);
  return unit === 'month'
    ? { from: dayOfDate(year, month, 1), to: dayOfDate(year, month + 1, 0) }
    : { from: dayOfDate(year, 0, 1), to: dayOfDate(year, 11, 31) };
}

/** Every whole period that a range touches, oldest first. */
export function periodsIn(range: DayRange, unit: PeriodUnit): DayRange[] {
  const periods: DayRange[] = [];
  for (let day = range.from; day <= range.to;) {
    const period = periodOf(day, unit);
    periods.push(period);
    day = period.to + 1;
  }
  return periods;
}

export const MEAN_PERIOD_DAYS: Record<PeriodUnit, number> = {
  week: 7,
  month: 365.25 / 12,
  year: 365.25,
};

/** The shortest period that cuts a range into about `maxPeriods` at most. */
export function finestUnitFor(range: DayRange, maxPeriods: number): PeriodUnit {
  const fits = (unit: PeriodUnit) => daysIn(range) / MEAN_PERIOD_DAYS[unit] <= maxPeriods;
  return PERIOD_UNITS.find(fits) ?? 'year';
}
