/** Where zones 2 and up begin, in percent of FTP. */
export const POWER_ZONE_EDGES = [55, 75, 90, 105, 120, 150] as const;
/** Where zones 2 and up begin, in percent of maximum heart rate. */
export const HR_ZONE_EDGES = [60, 70, 80, 90] as const;

/** The lowest whole value of each zone, zone 1's being 0. */
export function zoneFloors(edges: readonly number[], threshold: number): number[] {
  return [0, ...edges.map((edge) => Math.ceil((edge * threshold) / 100))];
}

function zoneSeconds(secondsAt: ArrayLike<number>, floors: number[]): number[] {
  return floors.map((floor, zone) => {
    const end = Math.min(secondsAt.length, floors[zone + 1] ?? Infinity);
    let seconds = 0;
    for (let value = floor; value < end; value++) seconds += secondsAt[value];
    return seconds;
  });
}

export function powerZoneSeconds(secondsAtWatt: ArrayLike<number>, ftpW: number): number[] {
  return zoneSeconds(secondsAtWatt, zoneFloors(POWER_ZONE_EDGES, ftpW));
}

export function hrZoneSeconds(secondsAtHr: ArrayLike<number>, maxHr: number): number[] {
  return zoneSeconds(secondsAtHr, zoneFloors(HR_ZONE_EDGES, maxHr));
}

/** Whole percentages that add up to exactly 100, by largest remainder. All 0 when there is no time. */
export function wholePercents(parts: readonly number[]): number[] {
  const total = parts.reduce((sum, part) => sum + part, 0);
  if (total === 0) return parts.map(() => 0);
  const percents = parts.map((part) => Math.floor((part * 100) / total));
  const remainders = parts.map((part) => (part * 100) % total);
  const spare = 100 - percents.reduce((sum, percent) => sum + percent, 0);
  const byRemainder = parts
    .map((_, i) => i)
    .sort((a, b) => remainders[b] - remainders[a] || parts[b] - parts[a] || a - b);
  for (const i of byRemainder.slice(0, spare)) percents[i]++;
  return percents;
}
