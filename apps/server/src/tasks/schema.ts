import type { TaskErrorCode } from '@pixmill/contract/errors';
import type { ToolRequest } from '@pixmill/contract/options';
import { TASK_STATES, type TaskOutput } from '@pixmill/contract/tasks';
import { boolean, index, integer, json, pgTable, real, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import type { FileInfo } from '../imaging/types';
import type { QueueName } from './select-queue';

export const tasks = pgTable(
  'tasks',
  {
    id: uuid('id').primaryKey(),
    installId: uuid('install_id').notNull(),
    /** The user who was signed in at the upload or the start; deleting that account deletes the task. */
    userId: text('user_id'),
    /** The combined PDF that uses this upload as a page and is deleted together with it. */
    parentId: uuid('parent_id'),
    state: text('state', { enum: TASK_STATES }).notNull().default('draft'),
    /** Null for `text_to_image`. */
    input: json('input').$type<FileInfo>(),
    /** `json`, because `jsonb` rejects a prompt that contains U+0000 or an unpaired surrogate. */
    request: json('request').$type<ToolRequest>(),
    queueName: text('queue_name').$type<QueueName>(),
    /** Identifies one execution. Only the worker that holds the current value can change the task. */
    runId: uuid('run_id').unique(),
    /** Database time. The worker renews it while the task is processing. */
    leaseRenewedAt: timestamp('lease_renewed_at', { withTimezone: true }),
    /** The number of executions whose worker died. */
    crashCount: integer('crash_count').notNull().default(0),
    progress: real('progress').notNull().default(0),
    output: json('output').$type<TaskOutput>(),
    isOutputRequested: boolean('is_output_requested').notNull().default(false),
    errorCode: text('error_code').$type<TaskErrorCode>(),
    failedTaskId: uuid('failed_task_id'),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
  },
  (table) => [
    index('tasks_install_index').on(table.installId),
    index('tasks_user_index').on(table.userId),
    index('tasks_state_index').on(table.state),
    index('tasks_created_at_index').on(table.createdAt),
  ],
);

export type Task = typeof tasks.$inferSelect;
