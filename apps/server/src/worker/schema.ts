import { pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';

/** One row per running worker process. */
export const workers = pgTable('workers', {
  id: uuid('id').primaryKey(),
  /** Database time, so that the clocks of the machines need not agree. */
  aliveUntil: timestamp('alive_until', { withTimezone: true }).notNull(),
});
