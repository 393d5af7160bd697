export const TIERS = ['flat', 'rolling', 'hilly', 'veryHilly', 'mountain'] as const;
export type Tier = (typeof TIERS)[number];

/** The metres of climb per kilometre at which each tier begins. */
export const TIER_FLOORS: Record<Tier, number> = {
  flat: 0,
  rolling: 5,
  hilly: 10,
  veryHilly: 15,
  mountain: 20,
};

export const MIN_TIERED_DISTANCE_M = 5000;

export function climbPerKmOf(distanceM: number | null, climbM: number | null): number | null {
  return distanceM && climbM !== null ? (climbM * 1000) / distanceM : null;
}

/** Null for a ride that is too short to judge or whose climb is unknown. */
export function tierOf(distanceM: number | null, climbM: number | null): Tier | null {
  const climbPerKm = climbPerKmOf(distanceM, climbM);
  if (climbPerKm === null || (distanceM ?? 0) < MIN_TIERED_DISTANCE_M) return null;
  return TIERS.filter((tier) => climbPerKm >= TIER_FLOORS[tier]).pop() ?? null;
}
