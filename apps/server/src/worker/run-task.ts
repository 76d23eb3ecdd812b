import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { AI_TIMEOUT_MS, PROCESSING_TIMEOUT_MS } from '@pixmill/contract/limits';
import type { TaskOutput } from '@pixmill/contract/tasks';
import { isAiTool } from '@pixmill/contract/tools';
import pRetry from 'p-retry';

import { runTransaction } from '../database/connect';
import { TaskError } from '../imaging/task-error';
import type { ServerContext } from '../server-context';
import { MissingFileError } from '../storage/storage';
import { getInputKey, getInputTaskIds, getOutputKey } from '../tasks/task';
import type { RunTool } from './run-tool';
import { beginRun, completeRun, failRun, type Failure, releaseRun, type Run, saveProgress } from './task-transitions';

type AbortCause = 'cancelled' | 'timeout' | 'shutdown';

/** The runs that this worker is executing, by `runId`. */
export type ActiveRuns = Map<string, { abort: (cause: AbortCause) => void }>;

export interface WorkerContext extends ServerContext {
  runTool: RunTool;
  activeRuns: ActiveRuns;
  /** Aborts when the shutdown grace period is over. */
  shutdownSignal: AbortSignal;
  /** Replaces the time limits of all tools. */
  taskTimeoutMs?: number;
}

const PROGRESS_INTERVAL_MS = 500;
/** About five minutes in total. A run that outlasts them is recovered when its lease expires. */
const DATABASE_RETRY_OPTIONS = { retries: 300, minTimeout: 100, maxTimeout: 1000 };

/** Repeats `query` while the database is unavailable, so that a restart does not discard finished work. */
function retryQuery<Result>({ logger, shutdownSignal }: WorkerContext, query: () => Promise<Result>): Promise<Result> {
  return pRetry(query, {
    ...DATABASE_RETRY_OPTIONS,
    onFailedAttempt(error) {
      if (shutdownSignal.aborted) throw error;
      logger.warn({ err: error }, 'retrying a database query');
    },
  });
}

/** Saves at most one value per interval, and none for a task that ends within the first. */
function createProgressReporter({ database, logger }: WorkerContext, runId: string): (progress: number) => void {
  let savedAt = performance.now();
  return (progress) => {
    if (performance.now() - savedAt < PROGRESS_INTERVAL_MS) return;
    savedAt = performance.now();
    saveProgress(database, runId, Math.min(1, progress)).catch((error: unknown) =>
      logger.warn({ err: error }, 'cannot save progress'),
    );
  };
}

/** Fetches the inputs, runs the tool and stores its output. */
async function produceOutput(
  context: WorkerContext,
  { runId, taskId, request }: Run,
  temporaryDirectory: string,
  signal: AbortSignal,
): Promise<TaskOutput> {
  const { storage, runTool } = context;
  await mkdir(temporaryDirectory, { recursive: true });
  const inputPaths = [];
  for (const [inputIndex, inputTaskId] of getInputTaskIds(taskId, request).entries()) {
    try {
      inputPaths.push(await storage.getLocalPath(getInputKey(inputTaskId), temporaryDirectory, signal));
    } catch (error) {
      throw error instanceof MissingFileError ? new TaskError('INTERNAL', error.message, { inputIndex }) : error;
    }
  }

  const outputPath = path.join(temporaryDirectory, getOutputKey(runId));
  const onProgress = createProgressReporter(context, runId);
  signal.throwIfAborted();
  const output = await runTool(request, inputPaths, { outputPath, temporaryDirectory, signal, onProgress });
  await storage.saveFile(getOutputKey(runId), outputPath);
  return output;
}

function describeFailure({ taskId, request }: Run, error: unknown): Failure {
  if (!(error instanceof TaskError)) return { errorCode: 'INTERNAL' };
  const hasPages = request.tool === 'pdf' && error.inputIndex !== undefined;
  return {
    errorCode: error.code,
    failedTaskId: hasPages ? getInputTaskIds(taskId, request)[error.inputIndex] : undefined,
  };
}

async function recordSuccess(context: WorkerContext, run: Run, output: TaskOutput, durationMs: number): Promise<void> {
  const { runId, taskId, request } = run;
  const isCurrent = await retryQuery(context, () => completeRun(context.database, runId, output));
  if (!isCurrent) return context.storage.deleteFiles([getOutputKey(runId)]);
  context.metrics.taskDuration.observe({ tool: request.tool }, durationMs / 1000);
  context.logger.info({ taskId, tool: request.tool, durationMs: Math.round(durationMs) }, 'task done');
}

async function recordError(context: WorkerContext, run: Run, error: unknown, abortCause?: AbortCause): Promise<void> {
  const { database, logger, metrics } = context;
  const { runId, taskId, request } = run;
  if (abortCause === 'cancelled' || abortCause === 'shutdown') {
    logger.info({ taskId, tool: request.tool, abortCause }, 'task aborted');
    // Does nothing for a deleted task. It covers a restarted one that a late event of its failed run has aborted.
    return releaseRun(database, runId);
  }

  const failure: Failure = abortCause === 'timeout' ? { errorCode: 'TIMEOUT' } : describeFailure(run, error);
  await retryQuery(context, () => runTransaction(database, (transaction) => failRun(transaction, runId, failure)));
  metrics.taskFailures.inc({ tool: request.tool, code: failure.errorCode });
  const level = failure.errorCode === 'INTERNAL' ? 'error' : 'info';
  logger[level]({ taskId, tool: request.tool, errorCode: failure.errorCode, err: error }, 'task failed');
}

/** Executes the task whose current run is `runId`, if there is one, and records the outcome. */
export async function runTask(context: WorkerContext, runId: string): Promise<void> {
  const run = await retryQuery(context, () => beginRun(context.database, runId));
  if (!run) return;

  const controller = new AbortController();
  let abortCause: AbortCause | undefined;
  function abort(cause: AbortCause): void {
    abortCause ??= cause;
    controller.abort();
  }

  const toolTimeoutMs = isAiTool(run.request.tool) ? AI_TIMEOUT_MS : PROCESSING_TIMEOUT_MS;
  const timer = setTimeout(() => abort('timeout'), context.taskTimeoutMs ?? toolTimeoutMs);
  const unsubscribe = context.taskEvents.subscribe(run.taskId, () => abort('cancelled'));
  context.activeRuns.set(runId, { abort });
  if (context.shutdownSignal.aborted) abort('shutdown');

  const temporaryDirectory = path.join(context.storage.temporaryDirectory, runId);
  const startedAt = performance.now();
  try {
    await produceOutput(context, run, temporaryDirectory, controller.signal).then(
      (output) => recordSuccess(context, run, output, performance.now() - startedAt),
      (error: unknown) => recordError(context, run, error, abortCause),
    );
  } finally {
    clearTimeout(timer);
    unsubscribe();
    context.activeRuns.delete(runId);
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
