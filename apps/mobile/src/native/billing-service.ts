import type { BillingService } from '@/services/billing-service';

/** The `BillingService` of a build that is connected to no store: it sells nothing and knows no subscription. */
export const noStoreBillingService: BillingService = {
  getPlans: () => Promise.resolve([]),
  purchase: () => Promise.resolve({ status: 'refused' }),
  restore: () => Promise.resolve(undefined),
  getEntitlement: () => Promise.resolve(undefined),
  openManagement: () => Promise.resolve(),
};
