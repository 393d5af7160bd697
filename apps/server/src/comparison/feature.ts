import type { Feature } from '../platform/feature.ts';
import type { Services } from '../platform/services.ts';
import { compareRider } from './comparison.ts';
import { fieldReader, readOwnSpeeds } from './speeds.ts';

export function comparisonFeature(services: Services): Feature {
  const readField = fieldReader(services);
  return {
    handlers: {
      getComparison: async ({ viewer: { userId } }) => ({
        tiers: compareRider(userId, await readOwnSpeeds(services, userId), await readField()),
      }),
    },
  };
}
