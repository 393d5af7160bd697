import type { Stretch } from '@terrain/analytics';
import type { Attempt } from '@terrain/contract';

/** Undefined for an effort whose ride has no samples of it. */
export const stretchOf = ({
  startIdx,
  endIdx,
}: Pick<Attempt, 'startIdx' | 'endIdx'>): Stretch | undefined =>
  startIdx === null || endIdx === null ? undefined : { startIdx, endIdx };
