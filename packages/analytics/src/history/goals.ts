import { daysIn } from './days.ts';
import { ridesIn } from './filters.ts';
import { periodOf, type PeriodUnit } from './periods.ts';
import { totalOf, type Quantity } from './totals.ts';
import type { Day, DayRange, HistoryRide } from './types.ts';

export const GOAL_TYPES = ['distance', 'hours', 'elevation'] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

/** What each type of goal counts, and how much of that makes one unit of its target. */
export const GOAL_SCALES = {
  distance: { quantity: 'distanceM', perUnit: 1000 },
  hours: { quantity: 'movingS', perUnit: 3600 },
  elevation: { quantity: 'climbM', perUnit: 1 },
} as const satisfies Record<GoalType, { quantity: Quantity; perUnit: number }>;

export interface GoalTerms {
  type: GoalType;
  /** Kilometres, hours or metres. */
  target: number;
  period: PeriodUnit;
}

/** Amounts are in the unit of the goal's quantity: metres or seconds. */
export interface GoalProgress {
  period: DayRange;
  done: number;
  target: number;
  /** Passes 1 when the goal is beaten. */
  share: number;
  /** Counting today. */
  daysLeft: number;
  /** The share that an even pace would have reached by the start of today. */
  evenShare: number;
}

export const targetOf = (goal: GoalTerms): number => goal.target * GOAL_SCALES[goal.type].perUnit;

export function goalProgress(
  rides: readonly HistoryRide[],
  goal: GoalTerms,
  today: Day,
): GoalProgress {
  const period = periodOf(today, goal.period);
  const done = totalOf(ridesIn(rides, period), GOAL_SCALES[goal.type].quantity);
  const target = targetOf(goal);
  return {
    period,
    done,
    target,
    share: done / target,
    daysLeft: period.to - today + 1,
    evenShare: (today - period.from) / daysIn(period),
  };
}
