export * from './likelyPair.ts';
export * from './sameRide.ts';
