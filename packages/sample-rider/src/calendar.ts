import { dateOfDay, dayOfDate, weekdayOf, type Day } from '@terrain/analytics';
import type { Random } from './random.ts';

export const SAMPLE_TIMEZONE = 'America/Boise';
export const DAYS_PER_YEAR = 365.25;

const USUAL_RIDES_PER_DAY = 0.62;
const MAX_RIDES_PER_DAY = 5;
/** A very long history rides more often, so as to begin after the summer-time rule of 2007. */
const CROWDED_SPAN_DAYS = 15 * DAYS_PER_YEAR;
const WEEKDAY_APPETITE = [0.5, 1.1, 1, 1.1, 0.5, 1.4, 1.4];

/** 1 in late July and -1 in late January. */
export const seasonOn = (day: Day): number => Math.cos((2 * Math.PI * (day - 205)) / DAYS_PER_YEAR);

export const isWeekend = (day: Day): boolean => weekdayOf(day) >= 5;

const sundayFrom = (day: Day): Day => day + 6 - weekdayOf(day);

/** The zone's offset in daytime. Asking Intl for thousands of dates would take too long. */
export function utcOffsetOn(day: Day): number {
  const { year } = dateOfDay(day);
  const isSummer =
    day >= sundayFrom(dayOfDate(year, 2, 8)) && day < sundayFrom(dayOfDate(year, 10, 1));
  return (isSummer ? -6 : -7) * 3600;
}

/** One day for each ride, oldest first. The newest day holds exactly one ride. */
export function ridingDays(random: Random, count: number, newest: Day): Day[] {
  const perDay = Math.max(USUAL_RIDES_PER_DAY, count / CROWDED_SPAN_DAYS);
  const days = [newest];
  for (let day = newest - 1; days.length < count; day--) {
    const appetite = perDay * WEEKDAY_APPETITE[weekdayOf(day)] * (1 + 0.22 * seasonOn(day));
    const rides = Math.min(MAX_RIDES_PER_DAY, Math.floor(appetite + random()));
    for (let i = 0; i < rides; i++) days.push(day);
  }
  return days.slice(0, count).reverse();
}
