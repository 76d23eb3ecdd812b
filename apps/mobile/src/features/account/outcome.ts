const TONE_BY_OUTCOME = {
  signedIn: 'success',
  signedOut: 'success',
  deleted: 'success',
  subscribed: 'success',
  signInCancelled: 'neutral',
  purchaseCancelled: 'neutral',
  nothingToRestore: 'neutral',
  purchasePending: 'warning',
  purchaseUnconfirmed: 'warning',
  signInFailed: 'danger',
  purchaseRefused: 'danger',
  receiptInUse: 'danger',
  failed: 'danger',
} as const;

/** How an account action ended. Each value has a string under `account.outcomes`. */
export type Outcome = keyof typeof TONE_BY_OUTCOME;

export function getOutcomeTone(outcome: Outcome): (typeof TONE_BY_OUTCOME)[Outcome] {
  return TONE_BY_OUTCOME[outcome];
}
