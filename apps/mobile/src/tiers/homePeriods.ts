import {
  tierTrends,
  tierTrendsBetween,
  TREND_WINDOW_DAYS,
  type Day,
  type DayRange,
  type HistoryRide,
  type TierTrend,
} from '@terrain/analytics';

export const HOME_PERIODS = ['days90', 'months12', 'all'] as const;
export type HomePeriod = (typeof HOME_PERIODS)[number];

export interface HomeFigures {
  period: HomePeriod;
  range: DayRange;
  tiers: TierTrend[];
}

const YEAR_DAYS = 365;
const NO_DAYS = { from: 0, to: -1 };

function figuresFor(rides: readonly HistoryRide[], today: Day, period: HomePeriod): HomeFigures {
  if (period === 'days90') {
    const range = { from: today - TREND_WINDOW_DAYS + 1, to: today };
    return { period, range, tiers: tierTrends(rides, today) };
  }
  if (period === 'months12') {
    const from = today - YEAR_DAYS + 1;
    const prior = { from: from - YEAR_DAYS, to: from - 1 };
    // A ride east of the viewer can already carry tomorrow's date.
    const tiers = tierTrendsBetween(rides, { from, to: today + 1 }, prior);
    return { period, range: { from, to: today }, tiers };
  }
  const range = { from: rides.at(0)?.day ?? today, to: rides.at(-1)?.day ?? today };
  return { period, range, tiers: tierTrendsBetween(rides, range, NO_DAYS) };
}

const hasRides = ({ tiers }: HomeFigures): boolean => tiers.some((tier) => tier.rideCount > 0);

/** Until the viewer chooses: the last 90 days, or all time when only that has anything to show. */
export function homeFigures(
  rides: readonly HistoryRide[],
  today: Day,
  chosen: HomePeriod | null,
): HomeFigures {
  const figures = figuresFor(rides, today, chosen ?? 'days90');
  if (chosen || hasRides(figures)) return figures;
  const allTime = figuresFor(rides, today, 'all');
  return hasRides(allTime) ? allTime : figures;
}
