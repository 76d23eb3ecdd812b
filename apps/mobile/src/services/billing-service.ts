export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** The price per period, as the store formats it. */
  priceText: string;
  /** The price per period, in the same currency for every plan. */
  price: number;
}

/** The store's record of a subscription. It raises no limit until the server has verified `receipt`. */
export interface Entitlement {
  receipt: string;
  /** The end of the paid period in ISO 8601; in the past after the subscription has ended. */
  expiresAt: string;
  willRenew: boolean;
}

type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  /** `pending` waits for an approval or a deferred payment; `getEntitlement` returns it once it is paid. */
  | { status: 'cancelled' | 'refused' | 'pending' };

/** An app store. Each method rejects if the store cannot be reached. */
export interface BillingService {
  /** Returns an empty array if nothing is for sale. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  /** Fetches the store account's latest subscription, which can ask for the store's password. */
  restore(): Promise<Entitlement | undefined>;
  /** Returns the latest subscription that this device knows, without any prompt. */
  getEntitlement(): Promise<Entitlement | undefined>;
  /** Opens the store's page for changing or cancelling the subscription, and resolves when it closes. */
  openManagement(): Promise<void>;
}
