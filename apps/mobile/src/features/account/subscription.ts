import type { Account } from '@pixmill/contract/account';

import type { ApiClient } from '@/services/api-client';
import { hasErrorCode } from '@/services/api-error';
import type { BillingService, Entitlement } from '@/services/billing-service';

import type { StoredAccount } from './account-store';
import type { Outcome } from './outcome';

const OUTCOME_BY_PURCHASE_STATUS = {
  cancelled: 'purchaseCancelled',
  refused: 'purchaseRefused',
  pending: 'purchasePending',
} as const;

function hasSameExpiry(account: Account, entitlement: Entitlement): boolean {
  return account.expiresAt !== undefined && Date.parse(account.expiresAt) === Date.parse(entitlement.expiresAt);
}

/**
 * Returns the account, after handing the server the store's receipt if the two disagree. That delivers a renewal, a
 * refund, an approved payment, or a purchase whose confirmation was lost.
 */
export async function fetchAccount(
  api: ApiClient,
  billing: BillingService,
  signal?: AbortSignal,
): Promise<StoredAccount> {
  // An unreachable store or a refused receipt leaves the server's answer standing.
  const [account, entitlement] = await Promise.all([
    api.getAccount(signal),
    billing.getEntitlement().catch(() => undefined),
  ]);
  if (!entitlement) return account;
  const syncedAccount = hasSameExpiry(account, entitlement)
    ? account
    : await api.submitPurchase(entitlement.receipt).catch(() => account);
  return { ...syncedAccount, willRenew: hasSameExpiry(syncedAccount, entitlement) ? entitlement.willRenew : undefined };
}

async function redeemReceipt(api: ApiClient, receipt: string): Promise<Outcome> {
  try {
    return (await api.submitPurchase(receipt)).subscriptionActive ? 'subscribed' : 'nothingToRestore';
  } catch (error) {
    return hasErrorCode(error, 'RECEIPT_IN_USE') ? 'receiptInUse' : 'purchaseUnconfirmed';
  }
}

export async function purchasePlan(api: ApiClient, billing: BillingService, planId: string): Promise<Outcome> {
  // The account can have been subscribed on another device, and must not be charged twice.
  if ((await fetchAccount(api, billing)).subscriptionActive) return 'subscribed';
  const result = await billing.purchase(planId);
  if (result.status !== 'purchased') return OUTCOME_BY_PURCHASE_STATUS[result.status];
  return redeemReceipt(api, result.entitlement.receipt);
}

export async function restorePurchases(api: ApiClient, billing: BillingService): Promise<Outcome> {
  const entitlement = await billing.restore();
  if (entitlement) return redeemReceipt(api, entitlement.receipt);
  return (await api.getAccount()).subscriptionActive ? 'subscribed' : 'nothingToRestore';
}
