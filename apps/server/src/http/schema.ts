import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** One fixed-window counter per route and client address. */
export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  requestCount: integer('request_count').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});
