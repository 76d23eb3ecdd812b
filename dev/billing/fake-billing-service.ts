import type { BillingService, Entitlement, Plan } from '../../apps/mobile/src/services/billing-service';
import { formatFakeReceipt } from './fake-receipt';

const DAY_MS = 86_400_000;
const PERIOD_DAYS = { month: 30, year: 365 };
const PLANS: Plan[] = [
  { id: 'pro_yearly', period: 'year', priceText: '$29.99', price: 29.99 },
  { id: 'pro_monthly', period: 'month', priceText: '$4.99', price: 4.99 },
];
const STATUS_BY_OUTCOME = { cancel: 'cancelled', refuse: 'refused', defer: 'pending' } as const;

type PurchaseOutcome = 'grant' | keyof typeof STATUS_BY_OUTCOME;

export interface FakeBillingService extends BillingService {
  /** Sets what is for sale. With no plans the app looks as it does in a build without a store. */
  setPlans(plans: Plan[]): void;
  /** Sets how every later purchase ends. The first value is `grant`. */
  setPurchaseOutcome(outcome: PurchaseOutcome): void;
  /** Ends the paid period now. The server learns of it when Account or the Paywall next opens. */
  expireSubscription(): void;
}

/** Returns a store that holds one subscription in memory. `openManagement` cancels its renewal, then expires it. */
export function createFakeBillingService(): FakeBillingService {
  const subscriptionId = Math.random().toString(36).slice(2);
  let plans = PLANS;
  let purchaseOutcome: PurchaseOutcome = 'grant';
  let entitlement: Entitlement | undefined;

  function createEntitlement(expiresAt: Date, willRenew: boolean): Entitlement {
    return { receipt: formatFakeReceipt({ subscriptionId, expiresAt }), expiresAt: expiresAt.toISOString(), willRenew };
  }

  function expireSubscription(): void {
    if (entitlement) entitlement = createEntitlement(new Date(Date.now() - DAY_MS), false);
  }

  return {
    getPlans: async () => plans,
    async purchase(planId) {
      const plan = plans.find(({ id }) => id === planId);
      if (!plan) throw new Error(`planId ${planId} is not for sale`);
      if (purchaseOutcome !== 'grant') return { status: STATUS_BY_OUTCOME[purchaseOutcome] };
      entitlement = createEntitlement(new Date(Date.now() + PERIOD_DAYS[plan.period] * DAY_MS), true);
      return { status: 'purchased', entitlement };
    },
    restore: async () => entitlement,
    getEntitlement: async () => entitlement,
    async openManagement() {
      if (entitlement?.willRenew) entitlement = { ...entitlement, willRenew: false };
      else expireSubscription();
    },
    setPlans(nextPlans) {
      plans = nextPlans;
    },
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },
    expireSubscription,
  };
}
