import { startImaging, stopImaging } from '../imaging/runtime';
import type { Stop } from '../repeat';
import type { ServerContext } from '../server-context';
import { StartupError } from '../startup-error';
import { QUEUE_NAMES, type QueueName } from '../tasks/select-queue';
import { consumeQueue } from './consume-queue';
import { startHeartbeat } from './heartbeat';
import type { WorkerContext } from './run-task';
import type { RunTool } from './run-tool';

export interface WorkerOptions {
  runTool: RunTool;
  /** The number of images processed at a time. Half as many videos and one very large image run beside them. */
  concurrency: number;
  /** The number of requests that wait for the AI server at a time. 0 leaves AI tasks to other workers. */
  aiConcurrency: number;
  /** The time without a heartbeat after which a worker counts as dead and its tasks are taken over. */
  leaseMs: number;
  /** Replaces the time limits of all tools. */
  taskTimeoutMs?: number;
}

/** Stopping lets running tasks finish for up to `shutdownGraceMs` and returns the rest to the queue. */
export async function startWorker(
  serverContext: ServerContext,
  { runTool, concurrency, aiConcurrency, leaseMs, taskTimeoutMs }: WorkerOptions,
  shutdownGraceMs: number,
): Promise<Stop> {
  await startImaging().catch((error: Error) => {
    throw new StartupError(error.message, { cause: error });
  });

  const shutdown = new AbortController();
  const context: WorkerContext = {
    ...serverContext,
    runTool,
    taskTimeoutMs,
    activeRuns: new Map(),
    shutdownSignal: shutdown.signal,
  };
  const slotCounts: Record<QueueName, number> = {
    image: concurrency,
    large: 1,
    video: Math.ceil(concurrency / 2),
    ai: aiConcurrency,
  };

  const stopHeartbeat = await startHeartbeat(context, context.activeRuns, leaseMs);
  const consumerStops = QUEUE_NAMES.filter((queueName) => slotCounts[queueName] > 0).map((queueName) =>
    consumeQueue(context, queueName, slotCounts[queueName]),
  );

  return async () => {
    const deadline = setTimeout(() => {
      shutdown.abort();
      for (const run of context.activeRuns.values()) run.abort('shutdown');
    }, shutdownGraceMs);
    await Promise.all(consumerStops.map((stopConsumer) => stopConsumer()));
    clearTimeout(deadline);
    await stopImaging();
    await stopHeartbeat();
  };
}
