import type { Feature } from '../platform/feature.ts';
import type { Services } from '../platform/services.ts';
import { compareRider } from './comparison.ts';

export const comparisonFeature = (services: Services): Feature => ({
  handlers: {
    getComparison: async ({ viewer }) => ({ tiers: await compareRider(services, viewer.userId) }),
  },
});
