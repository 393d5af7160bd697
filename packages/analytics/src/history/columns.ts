import type { HistoryColumns, HistoryRide } from './types.ts';

const rounded = (value: number | null, perUnit: number): number | null =>
  value === null ? null : Math.round(value * perUnit) / perUnit;

/** Sorts the rides oldest first and drops decimals finer than any screen shows. */
export function packHistory(rides: readonly HistoryRide[]): HistoryColumns {
  const sorted = [...rides].sort((a, b) => a.day - b.day);
  return {
    id: sorted.map((ride) => ride.id),
    day: sorted.map((ride) => ride.day),
    kind: sorted.map((ride) => ride.kind),
    tier: sorted.map((ride) => ride.tier),
    bikeId: sorted.map((ride) => ride.bikeId),
    distanceM: sorted.map((ride) => rounded(ride.distanceM, 10)),
    movingS: sorted.map((ride) => rounded(ride.movingS, 1)),
    climbM: sorted.map((ride) => rounded(ride.climbM, 10)),
    avgPowerW: sorted.map((ride) => rounded(ride.avgPowerW, 10)),
    npW: sorted.map((ride) => rounded(ride.npW, 10)),
    avgHr: sorted.map((ride) => rounded(ride.avgHr, 10)),
    tss: sorted.map((ride) => rounded(ride.tss, 100)),
    ifactor: sorted.map((ride) => rounded(ride.ifactor, 1000)),
    powerZoneS: sorted.map((ride) => ride.powerZoneS?.map(Math.round) ?? null),
    hrZoneS: sorted.map((ride) => ride.hrZoneS?.map(Math.round) ?? null),
  };
}

export function unpackHistory(columns: HistoryColumns): HistoryRide[] {
  return columns.id.map((id, i) => ({
    id,
    day: columns.day[i],
    kind: columns.kind[i],
    tier: columns.tier[i],
    bikeId: columns.bikeId[i],
    distanceM: columns.distanceM[i],
    movingS: columns.movingS[i],
    climbM: columns.climbM[i],
    avgPowerW: columns.avgPowerW[i],
    npW: columns.npW[i],
    avgHr: columns.avgHr[i],
    tss: columns.tss[i],
    ifactor: columns.ifactor[i],
    powerZoneS: columns.powerZoneS[i],
    hrZoneS: columns.hrZoneS[i],
  }));
}
