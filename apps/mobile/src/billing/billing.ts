import type { PlanId } from '@terrain/contract';

export interface Plan {
  id: PlanId;
  price: number;
  currency: string;
  months: number;
}

export interface Entitlement {
  planId: PlanId;
  expiresAt: string;
}

/** A store's side of a subscription. A purchase that fails rejects. */
export interface Billing {
  getPlans: () => Promise<Plan[]>;
  purchase: (planId: PlanId) => Promise<Entitlement | 'cancelled'>;
  /** Asks the store again for what this rider has bought. */
  restore: () => Promise<Entitlement | null>;
  /** The purchase that is in force, as far as this device knows. */
  getEntitlement: () => Promise<Entitlement | null>;
}
