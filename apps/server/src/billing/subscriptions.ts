import { eq } from 'drizzle-orm';

import { ApiError } from '../http/api-error';
import type { AccountsContext } from '../http/types';
import type { ReceiptVerifier } from './receipt-verifier';
import { type Subscription, subscriptions } from './schema';

export interface BillingContext extends Pick<AccountsContext, 'database' | 'clock' | 'logger'> {
  receiptVerifier: ReceiptVerifier;
}

/** Verifies `receipt` and binds its subscription to `userId`. Throws `INVALID_REQUEST` or `RECEIPT_IN_USE`. */
export async function redeemReceipt(context: BillingContext, userId: string, receipt: string): Promise<void> {
  const verified = await context.receiptVerifier.verifyReceipt(receipt);
  if (!verified) throw new ApiError('INVALID_REQUEST', 'receipt was not issued by a connected store');

  const verification = { receipt, expiresAt: verified.expiresAt, verifiedAt: context.clock() };
  const writtenRows = await context.database
    .insert(subscriptions)
    .values({ id: verified.subscriptionId, userId, ...verification })
    .onConflictDoUpdate({ target: subscriptions.id, set: verification, setWhere: eq(subscriptions.userId, userId) })
    .returning({ id: subscriptions.id });
  if (writtenRows.length === 0) throw new ApiError('RECEIPT_IN_USE', 'receipt belongs to another account');
}

/**
 * Returns the end of the paid period of `subscription`. After each period the store is asked once whether it renewed,
 * so that a subscriber keeps the limit on a device that never saw the new receipt.
 */
export async function resolveExpiry(context: BillingContext, subscription: Subscription): Promise<Date> {
  const now = context.clock();
  if (subscription.expiresAt > now || subscription.verifiedAt >= subscription.expiresAt) return subscription.expiresAt;

  try {
    const verified = await context.receiptVerifier.verifyReceipt(subscription.receipt);
    const expiresAt = verified?.expiresAt ?? subscription.expiresAt;
    await context.database
      .update(subscriptions)
      .set({ expiresAt, verifiedAt: now })
      .where(eq(subscriptions.id, subscription.id));
    return expiresAt;
  } catch (error) {
    context.logger.warn({ err: error }, 'renewal check failed; the next request repeats it');
    return subscription.expiresAt;
  }
}
