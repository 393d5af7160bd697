import { daysIn } from './days.ts';
import { ridesIn, spanOf } from './filters.ts';
import { periodOf } from './periods.ts';
import { totalOf } from './totals.ts';
import type { Day, DayRange, HistoryRide } from './types.ts';

const FITNESS_DAYS = 42;
const FATIGUE_DAYS = 7;
const USUAL_WEEKS = 6;

/** One value for the end of each day of a range. */
export interface FitnessCurves {
  fitness: Float64Array;
  fatigue: Float64Array;
  form: Float64Array;
}

function exponentialMean(daily: Float64Array, timeConstantDays: number): Float64Array {
  const weight = 1 - Math.exp(-1 / timeConstantDays);
  const means = new Float64Array(daily.length);
  for (let i = 0, mean = 0; i < daily.length; i++) means[i] = mean += (daily[i] - mean) * weight;
  return means;
}

/** The means run from the first ride, so that the range chosen changes no value. */
export function fitnessCurves(rides: readonly HistoryRide[], range: DayRange): FitnessCurves {
  const { from } = spanOf(rides, range.from);
  const dailyTss = new Float64Array(daysIn({ from, to: range.to }));
  for (const ride of rides) if (ride.day <= range.to) dailyTss[ride.day - from] += ride.tss ?? 0;

  const fitness = exponentialMean(dailyTss, FITNESS_DAYS).subarray(range.from - from);
  const fatigue = exponentialMean(dailyTss, FATIGUE_DAYS).subarray(range.from - from);
  return { fitness, fatigue, form: fitness.map((value, i) => value - fatigue[i]) };
}

export interface WeekLoad {
  week: DayRange;
  rides: HistoryRide[];
  tss: number;
  /** The mean of the six weeks before, or of as many as the history has; null with no load. */
  usualTss: number | null;
}

export function weekLoadOf(rides: readonly HistoryRide[], day: Day): WeekLoad {
  const week = periodOf(day, 'week');
  const firstMonday = periodOf(spanOf(rides, day).from, 'week').from;
  const before = { from: Math.max(firstMonday, week.from - 7 * USUAL_WEEKS), to: week.from - 1 };
  const tssBefore = totalOf(ridesIn(rides, before), 'tss');
  const inWeek = ridesIn(rides, week);
  return {
    week,
    rides: inWeek,
    tss: totalOf(inWeek, 'tss'),
    usualTss: tssBefore > 0 ? (7 * tssBefore) / daysIn(before) : null,
  };
}
