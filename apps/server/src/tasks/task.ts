import type { ToolRequest } from '@pixmill/contract/options';
import type { TaskState } from '@pixmill/contract/tasks';
import { and, eq, type SQL } from 'drizzle-orm';

import { ApiError } from '../http/api-error';
import { tasks } from './schema';

/** Names a task as its owner does. */
export interface TaskReference {
  taskId: string;
  installId: string;
}

export const ACTIVE_STATES: TaskState[] = ['queued', 'processing'];

export function matchTask({ taskId, installId }: TaskReference): SQL | undefined {
  return and(eq(tasks.id, taskId), eq(tasks.installId, installId));
}

/** The same error for an unknown, a deleted and another install's task, so that task ids cannot be probed. */
export function createNotFoundError(taskId: string): ApiError {
  return new ApiError('NOT_FOUND', `task ${taskId} does not exist`);
}

/** Returns the ids of the uploads that the task reads, in order. */
export function getInputTaskIds(taskId: string, request: ToolRequest): string[] {
  if (request.tool === 'text_to_image') return [];
  if (request.tool !== 'pdf' || !request.options.combine) return [taskId];
  return request.options.order.map((pageTaskId) => pageTaskId.toLowerCase());
}

export function getInputKey(taskId: string): string {
  return `${taskId}.input`;
}

/** Keyed by execution, so that a worker that lost its lease cannot overwrite the output of its successor. */
export function getOutputKey(runId: string): string {
  return `${runId}.output`;
}
