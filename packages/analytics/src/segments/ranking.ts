import type { RideKind } from '../ride/types.ts';

interface Timed {
  elapsedS: number;
  kind: RideKind;
}

/**
 * One segment's efforts, fastest first; equal times share a rank. A motor or a game cannot hold
 * the record of a road also ridden unaided, so those efforts then come last and have no rank.
 */
export function rankEfforts<Effort extends Timed>(
  efforts: readonly Effort[],
): (Effort & { rank: number | null })[] {
  const hasOutdoor = efforts.some(({ kind }) => kind === 'outdoor');
  const isAided = ({ kind }: Timed): boolean => hasOutdoor && kind !== 'outdoor';
  let rank = 0;
  return [...efforts]
    .sort((a, b) => Number(isAided(a)) - Number(isAided(b)) || a.elapsedS - b.elapsedS)
    .map((effort, i, sorted) => {
      if (effort.elapsedS !== sorted[i - 1]?.elapsedS) rank = i + 1;
      return { ...effort, rank: isAided(effort) ? null : rank };
    });
}
