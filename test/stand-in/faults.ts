import type { ErrorCode } from '@pixmill/contract/errors';

export type Route = 'quota' | 'upload' | 'start' | 'poll' | 'download' | 'delete';
/** `processing` is the time between the start of a task and its end. */
export type Stage = Route | 'processing';

export type Failure =
  | { errorCode: ErrorCode; retryAfterSeconds?: number }
  /** Closes the connection without handling the request. */
  | 'disconnect'
  /** Handles the request, then closes the connection instead of answering. */
  | 'dropResponse'
  /** Answers with half of the body and a matching `Content-Length`. */
  | 'truncateBody';

/** The stand-in's switchable delays and failures. */
export class Faults {
  private readonly delaysMs = new Map<Stage, number>();
  private readonly holds = new Map<Stage, { released: Promise<void>; passCount: number }>();
  private readonly failures = new Map<Route, (Failure | undefined)[]>();

  setDelay(stage: Stage, delayMs: number): void {
    this.delaysMs.set(stage, delayMs);
  }

  /** Lets `passCount` arrivals through, and blocks the later ones until the returned function is called. */
  holdStage(stage: Stage, passCount = 0): () => void {
    let release = (): void => undefined;
    this.holds.set(stage, { released: new Promise((resolve) => (release = resolve)), passCount });
    return () => {
      this.holds.delete(stage);
      release();
    };
  }

  /** Applies `failures` to the next requests of `route`, in order. `undefined` lets a request succeed. */
  failNext(route: Route, ...failures: (Failure | undefined)[]): void {
    this.failures.set(route, [...(this.failures.get(route) ?? []), ...failures]);
  }

  takeFailure(route: Route): Failure | undefined {
    return this.failures.get(route)?.shift();
  }

  async waitForStage(stage: Stage): Promise<void> {
    const hold = this.holds.get(stage);
    if (hold && hold.passCount-- <= 0) await hold.released;
    const delayMs = this.delaysMs.get(stage);
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs).unref());
  }
}
