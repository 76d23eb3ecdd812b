import { type ToolRequest, toolRequestSchema } from '@pixmill/contract/options';
import type { Quota } from '@pixmill/contract/quota';
import type { TaskStatus } from '@pixmill/contract/tasks';
import { computeUnitCost } from '@pixmill/contract/tools';

import { ApiError, hasErrorCode } from '@/services/api-error';
import { StorageFullError } from '@/services/file-service';
import type { Services } from '@/services/services';

import { isCombinedPdf, isItemFinished, type ItemErrorCode, type Job, type JobItem, type ServerJob } from '../job';
import { getJobDirectory, patchItems, updateJob } from '../job-repository';
import { getJob } from '../job-store';
import { assignOutputNames } from '../output-name';
import { type ItemProgress, setItemProgress } from '../progress-store';
import { runInterruptible, subscribeToAbort, throwIfAborted } from './abort';
import type { TaskClient } from './task-client';

/** The items that share one server task: a single item, or all pages of a combined PDF. */
type ItemGroup = [JobItem, ...JobItem[]];

interface JobRunOptions {
  services: Pick<Services, 'device' | 'files' | 'jobRecords'>;
  tasks: TaskClient;
  /** Retry queues a failed task again; reconciliation after a restart only reports its failure. */
  restartsFailedTasks: boolean;
  onQuotaChanged: (quota: Quota) => void;
  onQuotaExceeded: (requiredUnits: number) => void;
}

function getErrorCode(error: unknown): ItemErrorCode {
  if (error instanceof StorageFullError) return 'STORAGE_FULL';
  return error instanceof ApiError ? error.code : 'INTERNAL';
}

function createQuotaError(): ApiError {
  return new ApiError('QUOTA', 'an earlier item of the job exceeded the quota');
}

/** Takes each unfinished item of one job to `done` or `failed`, continuing from whatever the server already has. */
export class JobRun {
  private readonly job: ServerJob;
  private readonly options: JobRunOptions;
  private readonly controller = new AbortController();
  /** Aborts after a 402, which fails the items that have not been charged yet. */
  private quotaController = new AbortController();
  private readonly chargedItemIds = new Set<string>();
  /** One entry for each group and for each retried item. */
  private readonly attempts: Promise<void>[] = [];

  constructor(job: ServerJob, options: JobRunOptions) {
    this.job = job;
    this.options = options;
  }

  get isAborted(): boolean {
    return this.controller.signal.aborted;
  }

  /** Stops all transfers. The run changes the job no further. */
  abort(): void {
    this.controller.abort();
  }

  /** Resolves when every item has finished or the run is aborted; never rejects. */
  async processItems(): Promise<void> {
    for (const { id, state } of this.job.items) setItemProgress(this.job.id, id, { state, fraction: 0 });
    const [firstItem, ...otherItems] = this.job.items.filter((item) => !isItemFinished(item));
    if (!firstItem) return;
    const items: ItemGroup = [firstItem, ...otherItems];
    // The app was killed after one page had failed, and the other pages alone would make an incomplete PDF.
    if (isCombinedPdf(this.job) && items.length < this.job.items.length)
      return this.failItems(items, 'OTHER_PAGE_FAILED');
    const groups = isCombinedPdf(this.job) ? [items] : items.map((item): ItemGroup => [item]);
    for (const group of groups) this.startAttempt(group, this.options.restartsFailedTasks);
    // The iteration includes the attempts that `retryItem` adds in the meantime.
    for (const attempt of this.attempts) await attempt;
  }

  /** Processes `item` again while other items are running. The caller has reset its state to `queued`. */
  retryItem(item: JobItem): void {
    // The allowance can have been raised since the 402.
    if (this.quotaController.signal.aborted) this.quotaController = new AbortController();
    this.chargedItemIds.delete(item.id);
    setItemProgress(this.job.id, item.id, { state: 'queued', fraction: 0 });
    this.startAttempt([item], true);
  }

  private startAttempt(group: ItemGroup, restartsFailedTasks: boolean): void {
    this.attempts.push(this.processGroup(group, restartsFailedTasks).catch((error) => this.failGroup(group, error)));
  }

  private async processGroup(group: ItemGroup, restartsFailedTasks: boolean): Promise<void> {
    const { tasks } = this.options;
    const { signal } = this.controller;
    const [leadItem] = group;
    const reportProgress = (progress: ItemProgress): void => this.reportProgress(group, progress);

    let taskId = leadItem.remoteTaskId;
    let status = taskId === undefined ? undefined : await tasks.findTask(taskId, signal);
    if (!taskId || !status || status.state === 'draft' || (status.state === 'failed' && restartsFailedTasks)) {
      taskId = await this.startTask(group, status !== undefined);
      if (taskId === undefined) return;
      status = undefined;
    }
    for (const { id } of group) this.chargedItemIds.add(id);
    if (status?.state !== 'done' && status?.state !== 'failed') {
      reportProgress({ state: 'processing', fraction: 0 });
      status = await tasks.waitForTask(taskId, this.job.tool, signal, reportProgress);
    }
    if (status.state === 'failed') return this.reportTaskFailure(group, status);
    await this.storeOutput(group, status);
    void tasks.deleteTasks([taskId]);
  }

  /** Uploads what the server lacks and queues the task. Returns undefined if an upload failed. */
  private async startTask(group: ItemGroup, hasLeadTask: boolean): Promise<string | undefined> {
    const uploads = await Promise.allSettled(
      group.map((item, index) =>
        this.prepareTaskId(item, index === 0 ? hasLeadTask : undefined).catch(async (error: unknown) => {
          await this.failItems([item], getErrorCode(error));
          throw error;
        }),
      ),
    );
    const order = uploads.flatMap((upload) => (upload.status === 'fulfilled' ? upload.value : []));
    const [taskId] = order;
    if (taskId === undefined || order.length < group.length) {
      // An item whose upload failed can already have been retried, so only the others are changed.
      const uploadedItems = group.filter((_, index) => uploads[index]?.status === 'fulfilled');
      await this.failItems(uploadedItems, 'OTHER_PAGE_FAILED');
      return undefined;
    }

    if (this.quotaController.signal.aborted) throw createQuotaError();
    const request = this.createRequest(group[0], order);
    const { quota } = await this.options.tasks.startTask({ ...request, taskId }, this.controller.signal);
    this.options.onQuotaChanged(quota);
    return taskId;
  }

  private createRequest(item: JobItem, order: string[]): ToolRequest {
    // Parsing drops the job's other fields.
    const request = item.request ?? toolRequestSchema.parse(this.job);
    return request.tool === 'pdf' ? { ...request, options: { ...request.options, order } } : request;
  }

  /** Returns the id of a task that holds the item's input. `hasTask` is undefined if the server was not asked yet. */
  private async prepareTaskId(item: JobItem, hasTask: boolean | undefined): Promise<string> {
    const { remoteTaskId } = item;
    const { tasks } = this.options;
    const isReusable = remoteTaskId && (hasTask ?? (await tasks.findTask(remoteTaskId, this.controller.signal)));
    const taskId = isReusable ? remoteTaskId : await this.createTaskId(item);
    // The id is stored before the debit, so that a restart finds the task instead of paying for another.
    await this.updateItems([item], { state: 'processing', remoteTaskId: taskId });
    return taskId;
  }

  private async createTaskId(item: JobItem): Promise<string> {
    const { services, tasks } = this.options;
    const { input } = item;
    if (!input) return services.device.createUuid();
    return runInterruptible(
      this.controller.signal,
      (interrupt) => subscribeToAbort(this.quotaController.signal, () => interrupt(createQuotaError())),
      (signal) => tasks.uploadInput(input, signal, (progress) => this.reportProgress([item], progress)),
    );
  }

  private async storeOutput(group: ItemGroup, { output, outputUrl }: TaskStatus): Promise<void> {
    if (!output || !outputUrl) throw new ApiError('INTERNAL', 'a done task has no output or outputUrl');
    const { services, tasks } = this.options;
    const [leadItem] = group;
    const path = `${getJobDirectory(this.job.id)}/${leadItem.id}.${output.format}`;
    const reportProgress = (progress: ItemProgress): void => this.reportProgress(group, progress);
    reportProgress({ state: 'downloading', fraction: 0 });
    try {
      await tasks.downloadOutput(outputUrl, path, this.controller.signal, reportProgress);
      const sizeBytes = await services.files.getSize(path);
      if (sizeBytes !== output.sizeBytes) {
        throw new ApiError('NETWORK', `downloaded ${sizeBytes} bytes, but sizeBytes is ${output.sizeBytes}`);
      }
      throwIfAborted(this.controller.signal);
    } catch (error) {
      await services.files.deletePath(path);
      throw error;
    }
    // A rejection skips the remote deletion, so the output can be downloaded again if the record was not written.
    await this.updateItems(group, { state: 'done', remoteTaskId: undefined }, (job) =>
      assignOutputNames(patchItems(job, [leadItem.id], { output: { ...output, path, name: '' } })),
    );
  }

  private async reportTaskFailure(
    group: ItemGroup,
    { errorCode = 'INTERNAL', failedTaskId }: TaskStatus,
  ): Promise<void> {
    const failedPage = this.getLatestItems(group).find((item) => failedTaskId && item.remoteTaskId === failedTaskId);
    if (!failedPage) return this.failItems(group, errorCode);
    // Without its task id, Retry uploads this page again and reuses the others.
    await this.updateItems([failedPage], { state: 'failed', errorCode, remoteTaskId: undefined });
    const otherPages = group.filter(({ id }) => id !== failedPage.id);
    await this.failItems(otherPages, 'OTHER_PAGE_FAILED');
  }

  private async failGroup(group: ItemGroup, error: unknown): Promise<void> {
    if (hasErrorCode(error, 'QUOTA') && !this.quotaController.signal.aborted && !this.isAborted) {
      const unchargedItems = this.getLatestItems(this.job.items).filter(
        (item) => !isItemFinished(item) && !this.chargedItemIds.has(item.id),
      );
      this.quotaController.abort();
      this.options.onQuotaExceeded(computeUnitCost(this.job.tool, unchargedItems.length));
    }
    await this.failItems(group, getErrorCode(error));
  }

  /** Fails those of `items` that have not finished. If the record cannot be written, a restart reconciles them. */
  private async failItems(items: JobItem[], errorCode: ItemErrorCode): Promise<void> {
    const unfinishedItems = this.getLatestItems(items).filter((item) => !isItemFinished(item));
    if (unfinishedItems.length === 0) return;
    await this.updateItems(unfinishedItems, { state: 'failed', errorCode }).catch(() => undefined);
  }

  private reportProgress(items: JobItem[], progress: ItemProgress): void {
    if (this.isAborted) return;
    const latestItems = this.getLatestItems(items).filter((item) => !isItemFinished(item));
    if (latestItems.some((item) => item.state !== progress.state)) {
      // A restart does not depend on these states, so a failed write is harmless.
      this.updateItems(latestItems, { state: progress.state }).catch(() => undefined);
    }
    for (const { id } of latestItems) setItemProgress(this.job.id, id, progress);
  }

  private getLatestItems(items: JobItem[]): JobItem[] {
    return getJob(this.job.id)?.items.filter(({ id }) => items.some((item) => item.id === id)) ?? [];
  }

  private async updateItems(
    items: JobItem[],
    patch: Partial<JobItem> & Pick<JobItem, 'state'>,
    finishUpdate: (job: Job) => Job = (job) => job,
  ): Promise<void> {
    throwIfAborted(this.controller.signal);
    const itemIds = items.map(({ id }) => id);
    for (const id of itemIds) setItemProgress(this.job.id, id, { state: patch.state, fraction: 0 });
    await updateJob(this.options.services, this.job.id, (job) =>
      finishUpdate({ ...patchItems(job, itemIds, patch), state: 'running' }),
    );
  }
}
