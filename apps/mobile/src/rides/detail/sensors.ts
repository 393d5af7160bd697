import type { RideDetail } from '@terrain/contract';

export type Sensor = 'power' | 'hr' | 'cadence';

/** Why a ride has no samples of a sensor to show. Only `not-recorded` means that it had none. */
export type SensorGap = 'importing' | 'totals-only' | 'not-recorded';

const AVERAGES = { power: 'avgPowerW', hr: 'avgHr', cadence: 'avgCadence' } as const;

export function sensorGapOf(ride: RideDetail, sensor: Sensor): SensorGap | null {
  if (ride.streamState === 'pending') return 'importing';
  if (ride[AVERAGES[sensor]] === null) return 'not-recorded';
  return ride.streamState === 'none' ? 'totals-only' : null;
}
