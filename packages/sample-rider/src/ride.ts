import { emptySummary, isoOfDay, type Day, type RideSummary } from '@terrain/analytics';
import { SAMPLE_TIMEZONE, utcOffsetOn } from './calendar.ts';
import { meanOf, movingSecondsAt, pacesOf, type Outing } from './pace.ts';
import { positionOf } from './world/landscape.ts';

/** Surges lift normalized power above what the paces alone would give. */
const SURGE_LIFT = 1.012;

export interface SampleRide {
  /** From 1, and unique among a history's rides and runs. */
  number: number;
  localDate: string;
  summary: RideSummary;
  outing: Outing;
  /** Pauses, each before the given moving second. */
  stops: { atS: number; lengthS: number }[];
}

interface RidePlan {
  number: number;
  day: Day;
  startS: number;
  name: string;
  outing: Outing;
  hasPowerMeter: boolean;
  /** The FTP that the rider's device is set to. */
  testedFtpW: number | null;
  stopLengthsS: number[];
}

export function rideOf(plan: RidePlan): SampleRide {
  const { outing, hasPowerMeter, stopLengthsS } = plan;
  const { route, bike, kind } = outing;
  const paces = pacesOf(outing);
  const movingS = movingSecondsAt(paces);
  const power = (valueW: number): number | null => (hasPowerMeter ? Math.round(valueW) : null);
  const pedalling = paces.filter(({ cadence }) => cadence > 0);
  const isOnMap = kind !== 'indoor';
  return {
    number: plan.number,
    localDate: isoOfDay(plan.day),
    outing,
    stops: stopLengthsS.map((lengthS, i) => ({
      atS: Math.round((movingS * (i + 1.1)) / (stopLengthsS.length + 1)),
      lengthS,
    })),
    summary: {
      ...emptySummary(new Date(plan.startS * 1000)),
      name: plan.name,
      kind: kind === 'run' ? 'outdoor' : kind,
      timezone: SAMPLE_TIMEZONE,
      utcOffsetS: utcOffsetOn(plan.day),
      distanceM: route.distanceM,
      movingS,
      elapsedS: stopLengthsS.reduce((sum, lengthS) => sum + lengthS, movingS),
      climbM: isOnMap ? route.climbM : null,
      avgPowerW: power(meanOf(paces, ({ powerW }) => powerW)),
      npW: power(meanOf(paces, ({ powerW }) => powerW ** 4) ** 0.25 * SURGE_LIFT),
      avgHr: Math.round(meanOf(paces, ({ hr }) => hr)),
      avgCadence: Math.round(meanOf(pedalling, ({ cadence }) => cadence)),
      start: isOnMap ? positionOf(route.points[0]) : null,
      polyline: isOnMap ? route.polyline : null,
      ftpW: hasPowerMeter ? plan.testedFtpW : null,
      bike:
        kind === 'run' || kind === 'ebike'
          ? null
          : { externalId: String(bike.number), name: bike.name },
    },
  };
}
