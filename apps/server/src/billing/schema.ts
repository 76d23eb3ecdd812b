import { index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

import { users } from '../accounts/schema';

export const subscriptions = pgTable(
  'subscriptions',
  {
    /** The store's id. As the primary key it binds each subscription to one user. */
    id: text('id').primaryKey(),
    userId: text('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    receipt: text('receipt').notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
    verifiedAt: timestamp('verified_at', { withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.userId)],
);

export type Subscription = typeof subscriptions.$inferSelect;
