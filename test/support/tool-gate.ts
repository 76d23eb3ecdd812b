import type { ToolRequest } from '@pixmill/contract/options';
import { createToolRunner, type RunTool } from '@pixmill/server/worker/run-tool';

export interface HeldRun {
  request: ToolRequest;
  signal: AbortSignal;
  onProgress: (progress: number) => void;
}

/** Runs the real tools, but can hold tasks in the `processing` state for as long as a test needs. */
export interface ToolGate {
  runTool: RunTool;
  /** The request of every run that has begun, in order. */
  requests: ToolRequest[];
  /** The runs that are waiting for `release`. */
  heldRuns: HeldRun[];
  /** Holds the runs that begin from now on and match `predicate`. */
  hold: (predicate?: (request: ToolRequest) => boolean) => void;
  /** Lets the held runs continue and holds no further ones. */
  release: () => void;
}

export function createToolGate(): ToolGate {
  const runRealTool = createToolRunner(undefined);
  const resumeByRun = new Map<HeldRun, () => void>();
  const requests: ToolRequest[] = [];
  let shouldHold: (request: ToolRequest) => boolean = () => false;

  return {
    requests,
    get heldRuns() {
      return [...resumeByRun.keys()];
    },
    hold(predicate = () => true) {
      shouldHold = predicate;
    },
    release() {
      shouldHold = () => false;
      for (const resume of resumeByRun.values()) resume();
    },
    async runTool(request, inputPaths, context) {
      const { signal, onProgress } = context;
      requests.push(request);
      if (shouldHold(request)) {
        const run = { request, signal, onProgress };
        await new Promise<void>((resolve) => {
          resumeByRun.set(run, resolve);
          signal.addEventListener('abort', () => resolve());
        });
        resumeByRun.delete(run);
        signal.throwIfAborted();
      }
      return runRealTool(request, inputPaths, context);
    },
  };
}
