export interface VerifiedSubscription {
  /** The same for every receipt and renewal of one subscription, and unique across stores. */
  subscriptionId: string;
  /** The end of the paid period as the store now reports it; in the past after an expiry or a refund. */
  expiresAt: Date;
}

export interface ReceiptVerifier {
  /** Resolves with undefined if the store did not issue `receipt`. Rejects if the store cannot be reached. */
  verifyReceipt(receipt: string): Promise<VerifiedSubscription | undefined>;
}

/** The verifier of a server that is connected to no store: it accepts no receipt. */
export const noStoreReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: () => Promise.resolve(undefined),
};
