import {
  bucketRides,
  filterRides,
  finestUnitFor,
  isComparable,
  periodOf,
  ridesIn,
  spanOf,
  type Bucket,
  type Day,
  type DayRange,
  type HistoryRide,
  type PeriodUnit,
} from '@terrain/analytics';
import { useCallback, useMemo, useState } from 'react';
import type { UnpackedHistory } from '../../api/useHistory';
import type { Axis } from '../../plots/axes';
import { dayAxis } from '../../plots/dayAxis';
import { rangeText } from '../parts/periodText';
import { daysOfRange, FIRST_CHOICES, type Choices } from './choices';
import { groupsOf, type RideGroups } from './groups';

/** The range cut into periods, with the axis that they stand on. */
export interface Periods {
  unit: PeriodUnit;
  buckets: Bucket[];
  axis: Axis;
}

/** The history as the rider's choices show it. */
export interface ProgressView {
  today: Day;
  choices: Choices;
  choose: (changes: Partial<Choices>) => void;
  groups: RideGroups;
  history: UnpackedHistory;
  firstRideDay: Day;
  /** What "All time" covers. */
  span: DayRange;
  range: DayRange;
  rangeLabel: string;
  /** The rides of any date that pass the filter, and those of them in the range. */
  filtered: HistoryRide[];
  inRange: HistoryRide[];
  /** Those in the range whose speed says something about the rider. */
  comparable: HistoryRide[];
  periods: Periods;
}

const PX_PER_BAR = 5;

const barAxisOf = ({ from, to }: DayRange, barUnit: PeriodUnit): Axis =>
  dayAxis({ from: periodOf(from, barUnit).from, to: periodOf(to, barUnit).to }, { barUnit });

export function periodsOf(
  rides: HistoryRide[],
  range: DayRange,
  unit: PeriodUnit,
  today: Day,
  axis = barAxisOf(range, unit),
): Periods {
  return { unit, buckets: bucketRides(rides, range, unit, today), axis };
}

export function useProgressView(history: UnpackedHistory, today: Day, width: number): ProgressView {
  const { rides, bikes } = history;
  const [choices, setChoices] = useState(FIRST_CHOICES);
  const choose = useCallback(
    (changes: Partial<Choices>) => setChoices((before) => ({ ...before, ...changes })),
    [],
  );
  const groups = useMemo(() => groupsOf(rides, bikes), [rides, bikes]);
  const ridden = useMemo(() => spanOf(rides, today), [rides, today]);
  const span = useMemo(() => daysOfRange('all', ridden, today), [ridden, today]);
  const range = useMemo(
    () => daysOfRange(choices.range, ridden, today),
    [choices.range, ridden, today],
  );
  const filtered = useMemo(() => filterRides(rides, choices.filter), [rides, choices.filter]);
  const inRange = useMemo(() => ridesIn(filtered, range), [filtered, range]);
  const comparable = useMemo(() => inRange.filter(isComparable), [inRange]);
  const unit =
    choices.grouping === 'auto' ? finestUnitFor(range, width / PX_PER_BAR) : choices.grouping;
  const axis = useMemo(() => barAxisOf(range, unit), [range, unit]);
  const periods = useMemo(
    () => periodsOf(filtered, range, unit, today, axis),
    [filtered, range, unit, today, axis],
  );

  return useMemo(
    () => ({
      today,
      choices,
      choose,
      groups,
      history,
      firstRideDay: ridden.from,
      span,
      range,
      rangeLabel: rangeText(range),
      filtered,
      inRange,
      comparable,
      periods,
    }),
    [
      today,
      choices,
      choose,
      groups,
      history,
      ridden,
      span,
      range,
      filtered,
      inRange,
      comparable,
      periods,
    ],
  );
}
