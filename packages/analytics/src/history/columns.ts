import type { HistoryColumns, HistoryRide } from './types.ts';

/** Sorts the rides oldest first. */
export function packHistory(rides: readonly HistoryRide[]): HistoryColumns {
  const sorted = [...rides].sort((a, b) => a.day - b.day);
  return {
    id: sorted.map((ride) => ride.id),
    day: sorted.map((ride) => ride.day),
    kind: sorted.map((ride) => ride.kind),
    tier: sorted.map((ride) => ride.tier),
    bikeId: sorted.map((ride) => ride.bikeId),
    distanceM: sorted.map((ride) => ride.distanceM),
    movingS: sorted.map((ride) => ride.movingS),
    climbM: sorted.map((ride) => ride.climbM),
    avgPowerW: sorted.map((ride) => ride.avgPowerW),
    npW: sorted.map((ride) => ride.npW),
    avgHr: sorted.map((ride) => ride.avgHr),
    tss: sorted.map((ride) => ride.tss),
    ifactor: sorted.map((ride) => ride.ifactor),
    powerZoneS: sorted.map((ride) => ride.powerZoneS),
    hrZoneS: sorted.map((ride) => ride.hrZoneS),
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
