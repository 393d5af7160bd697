import { z } from 'zod';
import { user } from './accounts.ts';
import { defineRoutes } from './route.ts';

export const planId = z.enum(['monthly', 'annual']);
export type PlanId = z.infer<typeof planId>;

export const billingRoutes = defineRoutes({
  setEntitlement: {
    method: 'POST',
    path: '/me/entitlement',
    summary: 'Record a purchased plan; the server sets the expiry',
    access: 'rider',
    body: z.object({ planId }),
    reply: user,
  },
});
