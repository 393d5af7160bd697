import type { HistoryRide } from './types.ts';

/** What adds up over rides of every kind. */
export const QUANTITIES = ['distanceM', 'movingS', 'climbM', 'tss'] as const;
export type Quantity = (typeof QUANTITIES)[number];

export function totalOf(rides: readonly HistoryRide[], quantity: Quantity): number {
  let total = 0;
  for (const ride of rides) total += ride[quantity] ?? 0;
  return total;
}
