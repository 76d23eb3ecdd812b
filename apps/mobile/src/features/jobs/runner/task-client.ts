import { MIME_TYPES } from '@pixmill/contract/formats';
import { AI_TIMEOUT_MS, MAX_WAIT_MS, PROCESSING_TIMEOUT_MS } from '@pixmill/contract/limits';
import type { StartTaskRequest, StartTaskResponse, TaskStatus } from '@pixmill/contract/tasks';
import { isAiTool, type ServerTool } from '@pixmill/contract/tools';
import { createStore } from 'zustand';

import type { InputFile } from '@/features/picker/input-file';
import type { ApiClient } from '@/services/api-client';
import { ApiError, hasErrorCode } from '@/services/api-error';

import type { ItemProgress } from '../progress-store';
import { Semaphore } from '../semaphore';
import { runInterruptible, throwIfAborted, waitForCallback, waitForDelay } from './abort';
import type { DeviceMonitor } from './device-monitor';
import { UploadQueue } from './upload-queue';

const POLL_INTERVAL_MS = 2000;
/** Phones open about 5 connections to a host, and a long poll for each of 20 items would block the transfers. */
const MAX_LONG_POLLS = 2;
const MAX_PARALLEL_DOWNLOADS = 3;
const DOWNLOAD_STALL_TIMEOUT_MS = 60_000;
const MAX_RETRY_AFTER_MS = 30_000;
const DEFAULT_RETRY_AFTER_MS = 2000;
const MAX_RATE_LIMIT_RETRIES = 5;

type ReportProgress = (progress: ItemProgress) => void;

/** The steps of a task, with their concurrency limits, timeouts and automatic retries. Shared by all jobs. */
export class TaskClient {
  private readonly api: ApiClient;
  private readonly monitor: DeviceMonitor;
  private readonly uploadQueue: UploadQueue;
  /** The tasks that are being polled, oldest first. */
  private readonly polledTaskIds = createStore<string[]>(() => []);
  private readonly downloadSlots = new Semaphore(MAX_PARALLEL_DOWNLOADS);

  constructor(api: ApiClient, monitor: DeviceMonitor) {
    this.api = api;
    this.monitor = monitor;
    this.uploadQueue = new UploadQueue(monitor);
  }

  /** Returns the id of the draft task. */
  uploadInput(input: InputFile, signal: AbortSignal, report: ReportProgress): Promise<string> {
    const upload = (attemptSignal: AbortSignal, reportFraction: (fraction: number) => void): Promise<string> => {
      let isSettled = false;
      const onProgress = (fraction: number): void => {
        // axios throttles progress events, so the last one can arrive after the response or the abort.
        if (isSettled) return;
        reportFraction(fraction);
        report({ state: 'uploading', fraction });
      };
      onProgress(0);
      return this.api
        .uploadFile(input.path, MIME_TYPES[input.format], { signal: attemptSignal, onProgress })
        .finally(() => (isSettled = true));
    };
    const reportQueued = (): void => report({ state: 'queued', fraction: 0 });
    return this.sendWithRetries(signal, (requestSignal) =>
      this.uploadQueue.runUpload(requestSignal, upload, reportQueued),
    );
  }

  /** A request in flight is not aborted: the deletion that follows Cancel must reach the server after it. */
  startTask(request: StartTaskRequest, signal: AbortSignal): Promise<StartTaskResponse> {
    return this.sendWithRetries(signal, () => this.api.startTask(request));
  }

  /** Returns undefined if the task has expired or was never created. */
  async findTask(taskId: string, signal: AbortSignal): Promise<TaskStatus | undefined> {
    try {
      return await this.pollTask(taskId, 0, signal);
    } catch (error) {
      if (hasErrorCode(error, 'NOT_FOUND')) return undefined;
      throw error;
    }
  }

  /** Returns the status of the task once it is done or failed. After a `TIMEOUT` the task stays on the server. */
  waitForTask(taskId: string, tool: ServerTool, signal: AbortSignal, report: ReportProgress): Promise<TaskStatus> {
    const timeoutMs = isAiTool(tool) ? AI_TIMEOUT_MS : PROCESSING_TIMEOUT_MS;
    return runInterruptible(
      signal,
      (interrupt) =>
        this.monitor.setForegroundInterval(timeoutMs, () =>
          interrupt(new ApiError('TIMEOUT', `task ${taskId} did not end within ${timeoutMs} ms`)),
        ),
      (pollSignal) => this.pollUntilEnded(taskId, pollSignal, report),
    );
  }

  downloadOutput(outputUrl: string, path: string, signal: AbortSignal, report: ReportProgress): Promise<void> {
    const download = (requestSignal: AbortSignal): Promise<void> => {
      let hasProgressed = false;
      const onProgress = (fraction: number): void => {
        hasProgressed = true;
        report({ state: 'downloading', fraction });
      };
      return runInterruptible(
        requestSignal,
        (interrupt) =>
          this.monitor.setForegroundInterval(DOWNLOAD_STALL_TIMEOUT_MS, () => {
            if (!hasProgressed) interrupt(new ApiError('NETWORK', `no data for ${DOWNLOAD_STALL_TIMEOUT_MS} ms`));
            hasProgressed = false;
          }),
        (downloadSignal) => this.api.downloadOutput(outputUrl, path, { signal: downloadSignal, onProgress }),
      );
    };
    return this.downloadSlots.run(() => this.sendWithRetries(signal, download), signal);
  }

  /** Never rejects: the server deletes whatever remains within 24 h. */
  async deleteTasks(taskIds: string[]): Promise<void> {
    await Promise.allSettled(taskIds.map((taskId) => this.api.deleteTask(taskId)));
  }

  /** The oldest tasks, which the server ends first, use long polls. The others use short polls until their turn. */
  private async pollUntilEnded(taskId: string, signal: AbortSignal, report: ReportProgress): Promise<TaskStatus> {
    const isLongPollAllowed = (): boolean => this.polledTaskIds.getState().indexOf(taskId) < MAX_LONG_POLLS;
    this.polledTaskIds.setState((taskIds) => [...taskIds, taskId], true);
    try {
      for (;;) {
        const nextPollAt = Date.now() + POLL_INTERVAL_MS;
        const isLongPoll = isLongPollAllowed();
        const status = await this.pollTask(taskId, isLongPoll ? MAX_WAIT_MS : 0, signal);
        if (status.state === 'done' || status.state === 'failed') return status;
        report({ state: 'processing', fraction: status.progress });
        await waitForCallback(signal, (resolve) => {
          const resolveIfPromoted = (): void => {
            if (!isLongPoll && isLongPollAllowed()) resolve();
          };
          const timer = setTimeout(resolve, Math.max(0, nextPollAt - Date.now()));
          const unsubscribe = this.polledTaskIds.subscribe(resolveIfPromoted);
          resolveIfPromoted();
          return () => {
            clearTimeout(timer);
            unsubscribe();
          };
        });
      }
    } finally {
      this.polledTaskIds.setState((taskIds) => taskIds.filter((id) => id !== taskId), true);
    }
  }

  private pollTask(taskId: string, waitMs: number, signal: AbortSignal): Promise<TaskStatus> {
    return this.sendWithRetries(signal, (requestSignal) => this.api.getTask(taskId, waitMs, requestSignal));
  }

  /** Repeats `send` after a short `Retry-After`, and after a connection loss while the app was in the background. */
  private async sendWithRetries<Result>(
    signal: AbortSignal,
    send: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    for (let rateLimitCount = 0; ;) {
      const wasSuspended = this.monitor.trackSuspension();
      try {
        return await runInterruptible(
          signal,
          (interrupt) =>
            this.monitor.subscribeToDisconnect(() => interrupt(new ApiError('NETWORK', 'the device is offline'))),
          send,
        );
      } catch (error) {
        throwIfAborted(signal);
        if (hasErrorCode(error, 'NETWORK') && wasSuspended()) {
          await this.monitor.waitForForeground(signal);
          continue;
        }
        if (!hasErrorCode(error, 'RATE_LIMITED')) throw error;
        const delayMs = error.retryAfterMs ?? DEFAULT_RETRY_AFTER_MS;
        rateLimitCount += 1;
        if (delayMs > MAX_RETRY_AFTER_MS || rateLimitCount > MAX_RATE_LIMIT_RETRIES) throw error;
        await waitForDelay(delayMs, signal);
      }
    }
  }
}
