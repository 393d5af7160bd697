import type { Tier } from '../ride/tiers.ts';
import type { RideKind } from '../ride/types.ts';

/** A local calendar date as days since 1970-01-01, so that no time zone can shift it. */
export type Day = number;

/** One ride as Home, Progress and goals see it. */
export interface HistoryRide {
  id: string;
  day: Day;
  kind: RideKind;
  tier: Tier | null;
  bikeId: string | null;
  distanceM: number | null;
  movingS: number | null;
  climbM: number | null;
  avgPowerW: number | null;
  npW: number | null;
  avgHr: number | null;
  tss: number | null;
  ifactor: number | null;
  powerZoneS: number[] | null;
  hrZoneS: number[] | null;
}

/** The same rides, oldest first, as one array per field: the form that travels and is cached. */
export type HistoryColumns = { [Field in keyof HistoryRide]: HistoryRide[Field][] };

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}
