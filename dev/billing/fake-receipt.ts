const RECEIPT_PATTERN = /^fake:([\w-]{1,64}):(\d{1,14})$/;

export interface FakeReceipt {
  subscriptionId: string;
  expiresAt: Date;
}

export function formatFakeReceipt({ subscriptionId, expiresAt }: FakeReceipt): string {
  return `fake:${subscriptionId}:${expiresAt.getTime()}`;
}

export function parseFakeReceipt(receipt: string): FakeReceipt | undefined {
  const [, subscriptionId, expiresAtMs] = RECEIPT_PATTERN.exec(receipt) ?? [];
  return subscriptionId ? { subscriptionId, expiresAt: new Date(Number(expiresAtMs)) } : undefined;
}
