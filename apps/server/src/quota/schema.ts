import { not } from 'drizzle-orm';
import { bigint, boolean, date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

/** The quota ledger: one row per debit. A row outlives its task. */
export const debits = pgTable(
  'debits',
  {
    id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    taskId: uuid('task_id').notNull(),
    installId: uuid('install_id').notNull(),
    userId: text('user_id'),
    /** The UTC day to which the units count. */
    day: date('day').notNull(),
    units: integer('units').notNull(),
    isRefunded: boolean('is_refunded').notNull().default(false),
  },
  (table) => [
    index('debits_install_day_index').on(table.installId, table.day),
    index('debits_user_day_index').on(table.userId, table.day),
    index('debits_task_index').on(table.taskId),
    uniqueIndex('debits_one_charge_per_task_index').on(table.taskId).where(not(table.isRefunded)),
  ],
);
