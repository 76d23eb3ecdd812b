import { type ToolRequest, toolRequestSchema } from '@pixmill/contract/options';
import type { Quota } from '@pixmill/contract/quota';
import { computeUnitCost, type ToolId } from '@pixmill/contract/tools';

import type { InputFile } from '@/features/picker/input-file';
import type { ApiClient } from '@/services/api-client';
import type { Unsubscribe } from '@/services/device-service';
import type { Services } from '@/services/services';

import { computeFinalState, isCombinedPdf, isItemFinished, isJobActive, type Job, type JobItem } from '../job';
import { hasObsoleteInput, updateJobPreviews } from '../job-previews';
import { addJob, getJobDirectory, loadJobs, patchItems, removeJobs, updateJob } from '../job-repository';
import { getJob, useJobStore } from '../job-store';
import { clearJobProgress } from '../progress-store';
import { DeviceMonitor } from './device-monitor';
import { JobRun } from './job-run';
import { TaskClient } from './task-client';

export type JobEvent =
  | { type: 'quotaChanged'; quota: Quota }
  | { type: 'quotaExceeded'; requiredUnits: number }
  | { type: 'jobEnded'; tool: ToolId; state: 'completed' | 'partial' | 'failed' | 'cancelled' };

type RunnerServices = Pick<Services, 'device' | 'files' | 'jobRecords' | 'media'>;

/** Runs every server job, independently of React and of the visible screen. */
export class JobRunner {
  private readonly services: RunnerServices;
  private readonly monitor = new DeviceMonitor();
  private readonly tasks: TaskClient;
  private readonly runs = new Map<string, { run: JobRun; settled: Promise<void> }>();
  private readonly listeners = new Set<(event: JobEvent) => void>();
  private stopObservingDevice: Unsubscribe | undefined;

  constructor(services: RunnerServices, api: ApiClient) {
    this.services = services;
    this.tasks = new TaskClient(api, this.monitor);
  }

  /** Loads the stored jobs, and reconciles with the server those that were active when the app last stopped. */
  async start(): Promise<void> {
    this.stopObservingDevice = this.monitor.observeDevice(this.services.device);
    try {
      await loadJobs(this.services);
    } finally {
      useJobStore.setState({ isLoaded: true });
    }
    for (const job of Object.values(useJobStore.getState().jobsById)) {
      if (isJobActive(job)) this.runJob(job.id, { restartsFailedTasks: false });
      else if (job.items.some((item) => hasObsoleteInput(job, item))) void updateJobPreviews(this.services, job.id);
    }
  }

  /** Stops all transfers and leaves the records as they are, for the next `start`. */
  stop(): void {
    this.stopObservingDevice?.();
    this.stopObservingDevice = undefined;
    for (const jobId of this.runs.keys()) void this.abortRun(jobId);
  }

  subscribe(listener: (event: JobEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /**
   * Copies `inputs` into a new job, starts it and returns its id. `itemRequests` overrides `request` for the input at
   * the same index. Rejects, leaving no job, if a request is invalid or the inputs cannot be copied.
   */
  async submitJob(request: ToolRequest, inputs: InputFile[], itemRequests: ToolRequest[] = []): Promise<string> {
    const { device, files } = this.services;
    const jobId = device.createId();
    const createItem = (input?: InputFile, itemRequest?: ToolRequest): JobItem => {
      const id = device.createId();
      return {
        id,
        state: 'queued',
        input: input && { ...input, path: `${getJobDirectory(jobId)}/${id}-input.${input.format}` },
        hasInputFile: input !== undefined,
        request: toolRequestSchema.optional().parse(itemRequest),
      };
    };
    const hasInput = request.tool !== 'text_to_image';
    if (hasInput && inputs.length === 0) throw new Error(`tool ${request.tool} requires at least one input`);
    const items = hasInput ? inputs.map((input, index) => createItem(input, itemRequests[index])) : [createItem()];
    const job: Job = {
      ...toolRequestSchema.parse(request),
      id: jobId,
      state: 'queued',
      createdAt: Date.now(),
      quotaUnits: computeUnitCost(request.tool, items.length),
      items,
    };
    await addJob(this.services, job, async () => {
      for (const [index, { path }] of inputs.entries()) {
        const jobInput = items[index]?.input;
        if (jobInput) await files.copyFile(path, jobInput.path);
      }
    });
    this.runJob(jobId, { restartsFailedTasks: true });
    return jobId;
  }

  /** Runs failed items again: all of them, or only `itemId`. A combined PDF is retried whole, once it has ended. */
  retryJob(jobId: string, itemId?: string): void {
    const job = getJob(jobId);
    const run = this.runs.get(jobId)?.run;
    if (!job || job.state === 'cancelled' || (run && isCombinedPdf(job))) return;
    const includesAllItems = itemId === undefined || isCombinedPdf(job);
    const items = job.items.filter((item) => item.state === 'failed' && (includesAllItems || item.id === itemId));
    if (items.length === 0) return;

    const itemIds = items.map(({ id }) => id);
    void this.saveJob({
      ...patchItems(job, itemIds, { state: 'queued', errorCode: undefined }),
      state: run ? job.state : 'queued',
      finishedAt: undefined,
    });
    if (!run) return this.runJob(jobId, { restartsFailedTasks: true });
    for (const item of items) run.retryItem(item);
  }

  /** Ends an active job at once and keeps its finished outputs. Resolves when the server has been told to delete. */
  async cancelJob(jobId: string): Promise<void> {
    const job = getJob(jobId);
    if (!job || !isJobActive(job)) return;
    const settled = this.abortRun(jobId);
    const itemIds = job.items.filter((item) => !isItemFinished(item)).map((item) => item.id);
    const cancelledJob: Job = {
      ...patchItems(job, itemIds, { state: 'failed', errorCode: 'CANCELLED' }),
      state: 'cancelled',
      finishedAt: Date.now(),
    };
    await Promise.all([this.saveJob(cancelledJob), settled]);
    await this.tasks.deleteTasks(job.items.flatMap((item) => item.remoteTaskId ?? []));
    this.emitEvent({ type: 'jobEnded', tool: job.tool, state: 'cancelled' });
    await updateJobPreviews(this.services, jobId);
  }

  deleteJob(jobId: string): Promise<void> {
    return this.deleteJobs([jobId]);
  }

  /** Deletes the records and the files. Makes a request only to cancel a job that is still active. */
  async deleteJobs(jobIds: string[]): Promise<void> {
    const activeJobIds = jobIds.filter((jobId) => this.runs.has(jobId));
    const cancellations = Promise.all(activeJobIds.map((jobId) => this.cancelJob(jobId)));
    await removeJobs(this.services, jobIds);
    await cancellations;
    // A download that was still being aborted can have created the directory again.
    await Promise.all(activeJobIds.map((jobId) => this.services.files.deletePath(getJobDirectory(jobId))));
  }

  private runJob(jobId: string, { restartsFailedTasks }: { restartsFailedTasks: boolean }): void {
    const job = getJob(jobId);
    if (!job || job.tool === 'editor' || this.runs.has(jobId) || !this.stopObservingDevice) return;
    const run = new JobRun(job, {
      services: this.services,
      tasks: this.tasks,
      restartsFailedTasks,
      onQuotaChanged: (quota) => this.emitEvent({ type: 'quotaChanged', quota }),
      onQuotaExceeded: (requiredUnits) => this.emitEvent({ type: 'quotaExceeded', requiredUnits }),
    });
    const settled = run.processItems().then(() => (run.isAborted ? undefined : this.finishJob(jobId)));
    this.runs.set(jobId, { run, settled });
    if (this.runs.size === 1) this.services.device.setKeepAwake(true);
    void updateJobPreviews(this.services, jobId);
  }

  private async finishJob(jobId: string): Promise<void> {
    const job = getJob(jobId);
    this.removeRun(jobId);
    if (!job) return;
    const state = computeFinalState(job.items);
    await this.saveJob({ ...job, state, finishedAt: Date.now() });
    this.services.device.playHaptic(state === 'completed' ? 'success' : 'warning');
    this.emitEvent({ type: 'jobEnded', tool: job.tool, state });
    await updateJobPreviews(this.services, jobId);
  }

  /** Resolves when the run's requests have ended. */
  private async abortRun(jobId: string): Promise<void> {
    const entry = this.runs.get(jobId);
    entry?.run.abort();
    this.removeRun(jobId);
    await entry?.settled;
  }

  private removeRun(jobId: string): void {
    clearJobProgress(jobId);
    if (this.runs.delete(jobId) && this.runs.size === 0) this.services.device.setKeepAwake(false);
  }

  /** If the record cannot be written, the job is still right in memory, and the next start reconciles the record. */
  private saveJob(job: Job): Promise<void> {
    return updateJob(this.services, job.id, () => job).catch(() => undefined);
  }

  private emitEvent(event: JobEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}
