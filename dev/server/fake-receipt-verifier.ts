import type { ReceiptVerifier } from '@pixmill/server/billing/receipt-verifier';

import { parseFakeReceipt } from '../billing/fake-receipt';

/** Accepts the receipts of the fake `BillingService`, with the expiry that each one states. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: async (receipt) => parseFakeReceipt(receipt),
};
