import type { RideKind } from '@terrain/analytics';
import type { StandIn } from '../../kit/standIn.ts';
import { elapsedOf, isManual, speedOf, type HeldRide } from '../../rides/heldRide.ts';

export const FILE_FOLDER = '/wahoo-cloud/production/uploads/workout_file/file';

const RIDE_TYPES: Record<RideKind, number> = { outdoor: 15, indoor: 61, virtual: 68, ebike: 64 };
const OTHER_TYPES = { run: 1, motorcycle: 17 };

const iso = (epochMs: number): string => new Date(epochMs).toISOString();

export function workoutOf(ride: HeldRide): object {
  return {
    id: ride.id,
    starts: ride.summary.startAt.toISOString(),
    minutes: Math.round(elapsedOf(ride) / 60),
    name: ride.summary.name ?? 'Cycling',
    workout_type_id:
      ride.sport === 'ride' ? RIDE_TYPES[ride.summary.kind] : OTHER_TYPES[ride.sport],
    workout_token: `ELEMNT BOLT 1A2B:${ride.id % 1000}`,
    plan_id: null,
    route_id: null,
    created_at: iso(ride.createdAt),
    updated_at: iso(ride.updatedAt),
  };
}

/** The summary as a webhook carries it. Decimals are strings, and "0.0" means no sensor. */
export function metricsOf(ride: HeldRide, standIn: StandIn): object {
  const { summary, quirks } = ride;
  const decimal = (value: number | null, decimals = 1): string | null =>
    value === null || quirks.includes('nullTotals') ? null : value.toFixed(decimals);
  const hasFile = !isManual(ride) && !quirks.includes('noFile');
  const url = `${standIn.surroundings.origins.files}${FILE_FOLDER}/${ride.id}/${ride.updatedAt}.fit`;
  return {
    // Not the workout's id, which is the one that names the ride.
    id: ride.id + 7,
    name: summary.name,
    distance_accum: decimal(summary.distanceM),
    ascent_accum: decimal(summary.climbM),
    duration_active_accum: decimal(summary.movingS),
    duration_paused_accum: decimal(summary.movingS && elapsedOf(ride) - summary.movingS),
    duration_total_accum: decimal(elapsedOf(ride)),
    speed_avg: decimal(speedOf(ride), 2),
    power_avg: decimal(summary.avgPowerW ?? 0),
    power_bike_np_last: decimal(summary.npW),
    power_bike_tss_last: null,
    heart_rate_avg: decimal(summary.avgHr ?? 0),
    cadence_avg: decimal(summary.avgCadence ?? 0),
    work_accum: decimal(summary.avgPowerW && summary.avgPowerW * (summary.movingS ?? 0)),
    calories_accum: null,
    fitness_app_id: quirks.includes('thirdParty') ? 1234 : 1,
    file: { url: hasFile ? url : null },
    created_at: iso(ride.createdAt),
    updated_at: iso(ride.updatedAt),
  };
}

export function summaryOf(ride: HeldRide, standIn: StandIn): object | null {
  if (ride.quirks.includes('planned')) return null;
  return {
    ...metricsOf(ride, standIn),
    time_zone: ride.summary.timezone,
    manual: isManual(ride),
    edited: ride.updatedAt > ride.createdAt,
  };
}
