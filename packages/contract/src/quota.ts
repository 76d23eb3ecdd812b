import { z } from 'zod';

export const DAILY_LIMITS = { anonymous: 30, signed_in: 100, subscriber: 1000 } as const;

export const quotaSchema = z.object({
  tier: z.enum(['anonymous', 'signed_in', 'subscriber']),
  dailyLimit: z.number().int(),
  usedToday: z.number().int(),
  resetsAt: z.iso.datetime(),
  aiAvailable: z.boolean(),
});

export type Quota = z.infer<typeof quotaSchema>;
export type Tier = Quota['tier'];

/** Returns the units left today; never less than 0, although `usedToday` can exceed `dailyLimit` after a sign-out. */
export function computeRemainingUnits({ dailyLimit, usedToday }: Quota): number {
  return Math.max(0, dailyLimit - usedToday);
}
