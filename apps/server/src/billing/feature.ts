import { readUser } from '../accounts/profile.ts';
import type { Feature } from '../platform/feature.ts';
import type { Services } from '../platform/services.ts';
import { grantPlan } from './subscription.ts';

export const billingFeature = (services: Services): Feature => ({
  handlers: {
    async setEntitlement({ viewer, body }) {
      await grantPlan(services, viewer.userId, body.planId);
      return readUser(services, viewer.userId);
    },
  },
});
