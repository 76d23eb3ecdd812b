import { z } from 'zod';

export const accountSchema = z.object({
  userId: z.string(),
  email: z.string(),
  subscriptionActive: z.boolean(),
  expiresAt: z.iso.datetime().optional(),
});

export const purchaseRequestSchema = z.object({ receipt: z.string().min(1).max(100_000) });

export type Account = z.infer<typeof accountSchema>;
