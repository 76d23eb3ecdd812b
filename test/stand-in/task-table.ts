import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { TaskErrorCode } from '@pixmill/contract/errors';
import { type InputFormat, isVideoFormat, MIME_TYPES, type OutputFormat } from '@pixmill/contract/formats';
import type { ToolRequest } from '@pixmill/contract/options';
import { DAILY_LIMITS, type Quota, type Tier } from '@pixmill/contract/quota';
import type { StartTaskRequest, TaskOutput, TaskStatus } from '@pixmill/contract/tasks';
import { computeUnitCost, isAiTool } from '@pixmill/contract/tools';

import { detectFormat } from './detect-format';
import type { Faults } from './faults';
import { StandInError } from './http-messages';

/** A 1 x 1 PNG. */
const GENERATED_IMAGE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);
const REPLACEMENT_FORMATS = { heic: 'jpg', mp4: 'gif', mov: 'gif', webm: 'gif' } as const;

export interface Caller {
  installId: string;
  tier: Tier;
}

/** Overrides how a task ends. `failedPageIndex` selects the page of a combined PDF that `failedTaskId` names. */
export type TaskOutcome =
  | { errorCode: TaskErrorCode; failedPageIndex?: number }
  | { output?: Partial<Omit<TaskOutput, 'sizeBytes'>>; bytes?: Buffer };

interface Task {
  id: string;
  installId: string;
  upload?: { bytes: Buffer; format: InputFormat };
  request?: ToolRequest;
  status: TaskStatus;
  /** The units debited and not refunded. */
  chargedUnits: number;
  ended?: Promise<void>;
  outputBytes?: Buffer;
  wasOutputRequested?: boolean;
}

function getOutputFormat(request: ToolRequest, inputFormat: InputFormat = 'png'): OutputFormat {
  if (request.tool === 'convert') return request.options.format;
  if (request.tool === 'pdf') return 'pdf';
  if (isAiTool(request.tool)) return 'png';
  return inputFormat === 'heic' || isVideoFormat(inputFormat) ? REPLACEMENT_FORMATS[inputFormat] : inputFormat;
}

function isStartable({ status }: Task): boolean {
  return status.state === 'draft' || status.state === 'failed';
}

function getPageTaskIds(taskId: string, request: ToolRequest | undefined): string[] {
  return request?.tool === 'pdf' && request.options.combine ? request.options.order : [taskId];
}

/** The tasks and the quota, in memory. No image is processed: an output holds the bytes of its uploads, in order. */
export class TaskTable {
  /** Added to the usage of every install. */
  initialUsedUnits = 0;
  isAiAvailable = true;
  /** Each started task takes the first entry. */
  readonly nextOutcomes: TaskOutcome[] = [];
  /** The requests that were debited, in order. */
  readonly startedRequests: ToolRequest[] = [];
  private readonly tasks = new Map<string, Task>();
  private readonly allTasks: Task[] = [];
  private readonly faults: Faults;

  constructor(faults: Faults) {
    this.faults = faults;
  }

  get taskCount(): number {
    return this.tasks.size;
  }

  /** The units debited from all installs and not refunded. */
  get chargedUnits(): number {
    return this.allTasks.reduce((sum, task) => sum + task.chargedUnits, 0);
  }

  /** Removes every task, as the server's 24 h sweep does. */
  expireTasks(): void {
    for (const [taskId, { installId }] of this.tasks) this.deleteTask(installId, taskId);
  }

  getQuota({ installId, tier }: Caller): Quota {
    const installTasks = this.allTasks.filter((task) => task.installId === installId);
    return {
      tier,
      dailyLimit: DAILY_LIMITS[tier],
      usedToday: installTasks.reduce((sum, task) => sum + task.chargedUnits, this.initialUsedUnits),
      resetsAt: new Date(new Date().setUTCHours(24, 0, 0, 0)).toISOString(),
      aiAvailable: this.isAiAvailable,
    };
  }

  createDraft(installId: string, bytes: Buffer): string {
    if (bytes.length === 0) throw new StandInError('CORRUPT_FILE', 'file is empty');
    const format = detectFormat(bytes);
    if (!format) throw new StandInError('UNSUPPORTED_FORMAT', 'file has no known signature');
    const taskId = randomUUID();
    this.addTask(taskId, installId, { bytes, format });
    return taskId;
  }

  startTask(caller: Caller, { taskId, ...request }: StartTaskRequest): void {
    const { installId } = caller;
    if (isAiTool(request.tool) && !this.isAiAvailable) throw new StandInError('AI_UNAVAILABLE', 'AI is switched off');
    const pageTaskIds = getPageTaskIds(taskId, request);
    if (pageTaskIds[0] !== taskId) throw new StandInError('INVALID_REQUEST', 'taskId must be first in options.order');

    const isNew = request.tool === 'text_to_image' && !this.allTasks.some((task) => task.id === taskId);
    const existingTask = isNew ? undefined : this.getTask(installId, taskId);
    if (existingTask && !isStartable(existingTask)) {
      if (isDeepStrictEqual(existingTask.request, request)) return;
      throw new StandInError('TASK_CONFLICT', `task ${taskId} was started with another request`);
    }
    const pages = isNew ? [] : pageTaskIds.map((id) => this.getTask(installId, id));
    if (!pages.every(isStartable)) throw new StandInError('TASK_CONFLICT', 'a task in options.order was started');
    const uploads = pages.flatMap((page) => page.upload ?? []);
    if (uploads.some(({ format }) => isVideoFormat(format) !== (request.tool === 'video_gif'))) {
      throw new StandInError('UNSUPPORTED_FORMAT', `tool ${request.tool} does not accept the upload`);
    }
    const units = computeUnitCost(request.tool, pageTaskIds.length);
    const { usedToday, dailyLimit } = this.getQuota(caller);
    if (usedToday + units > dailyLimit) throw new StandInError('QUOTA', `${units} units exceed the daily limit`);

    const task = existingTask ?? this.addTask(taskId, installId);
    Object.assign(task, { request, chargedUnits: units, status: { state: 'processing', progress: 0 } });
    this.startedRequests.push(request);
    const isRefused = 'prompt' in request.options && request.options.prompt.includes('[refuse]');
    const outcome = isRefused ? { errorCode: 'CONTENT_REFUSED' as const } : (this.nextOutcomes.shift() ?? {});
    task.ended = this.faults.waitForStage('processing').then(() => {
      if ('errorCode' in outcome) {
        const failedTaskId = pageTaskIds[outcome.failedPageIndex ?? pageTaskIds.length];
        task.status = { state: 'failed', progress: 0, errorCode: outcome.errorCode, failedTaskId };
        task.chargedUnits = 0;
        return;
      }
      const format = outcome.output?.format ?? getOutputFormat(request, task.upload?.format);
      const bytes = outcome.bytes ?? (task.upload ? Buffer.concat(uploads.map((file) => file.bytes)) : GENERATED_IMAGE);
      const output = { format, mimeType: MIME_TYPES[format], sizeBytes: bytes.length, notices: [], ...outcome.output };
      task.outputBytes = bytes;
      task.status = { state: 'done', progress: 1, outputUrl: `/tasks/${taskId}/output`, output };
    });
  }

  async waitForStatus(installId: string, taskId: string, waitMs: number): Promise<TaskStatus> {
    const { ended } = this.getTask(installId, taskId);
    if (ended && waitMs > 0) await Promise.race([ended, new Promise((resolve) => setTimeout(resolve, waitMs).unref())]);
    return this.getTask(installId, taskId).status;
  }

  readOutput(installId: string, taskId: string): { bytes: Buffer; mimeType: string } {
    const task = this.getTask(installId, taskId);
    if (!task.outputBytes || !task.status.output) throw new StandInError('NOT_FOUND', `task ${taskId} has no output`);
    task.wasOutputRequested = true;
    return { bytes: task.outputBytes, mimeType: task.status.output.mimeType };
  }

  deleteTask(installId: string, taskId: string): void {
    const task = this.tasks.get(taskId);
    if (task?.installId !== installId) return;
    if (!task.wasOutputRequested) task.chargedUnits = 0;
    for (const id of getPageTaskIds(taskId, task.request)) this.tasks.delete(id);
  }

  private addTask(taskId: string, installId: string, upload?: Task['upload']): Task {
    const task: Task = { id: taskId, installId, upload, status: { state: 'draft', progress: 0 }, chargedUnits: 0 };
    this.tasks.set(taskId, task);
    this.allTasks.push(task);
    return task;
  }

  private getTask(installId: string, taskId: string): Task {
    const task = this.tasks.get(taskId);
    if (task?.installId !== installId) throw new StandInError('NOT_FOUND', `task ${taskId} does not exist`);
    return task;
  }
}
