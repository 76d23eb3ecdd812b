import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import { PROCESSING_TIMEOUT_MS } from '@pixmill/contract/limits';

import { TaskError } from '../task-error';

/** FFmpeg's exit code after SIGINT or SIGTERM. */
const INTERRUPTED_EXIT_CODE = 255;
const PROGRESS_LINE = /^([a-z0-9_]+)=(.*)$/;

export interface RunOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  stdin?: Buffer;
  /** Receives stdout instead of the returned buffer. What it throws ends the process and rejects the run. */
  onStdout?: (chunk: Buffer) => void;
  /** Receives the timestamp of the latest output frame. */
  onProgress?: (outTimeMs: number) => void;
}

/**
 * One `ffmpeg` or `ffprobe` process, started without a shell. If this process is killed, the child exits at the end
 * of stdin or at its next write to stdout, so commands must write their output to `pipe:1`.
 */
export class FfmpegProcess {
  private readonly child: ChildProcessWithoutNullStreams;
  private readonly exitCode: Promise<number | null>;
  private failure: unknown;
  private lastLogLine = '';

  constructor(
    private readonly program: 'ffmpeg' | 'ffprobe',
    args: string[],
  ) {
    this.child = spawn(program, ['-hide_banner', '-loglevel', 'error', ...args]);
    this.exitCode = new Promise((resolve) => this.child.once('close', resolve));
    this.child.on('error', (error) => (this.failure ??= error));
    // EPIPE means that the child exited before the end of its input, which its exit code reports.
    this.child.stdin.on('error', () => undefined);
  }

  get isRunning(): boolean {
    return this.child.exitCode === null && this.child.signalCode === null;
  }

  /** Writes stdin, waits for the exit and returns stdout. A failure exit code is `CORRUPT_FILE`. */
  async run({ signal, timeoutMs = PROCESSING_TIMEOUT_MS, stdin, onStdout, onProgress }: RunOptions): Promise<Buffer> {
    const chunks: Buffer[] = [];
    this.readStdout(onStdout ?? ((chunk) => chunks.push(chunk)));
    this.readStderr(onProgress);
    this.child.stdin.end(stdin);

    const handleAbort = (): void => this.fail(signal?.reason);
    const timer = setTimeout(
      () => this.fail(new TaskError('TIMEOUT', `${this.program} exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    if (signal?.aborted) handleAbort();
    signal?.addEventListener('abort', handleAbort);
    const exitCode = await this.exitCode;
    signal?.removeEventListener('abort', handleAbort);
    clearTimeout(timer);

    if (this.failure) throw this.failure;
    if (exitCode === null || exitCode === INTERRUPTED_EXIT_CODE) {
      throw new Error(`${this.program} was ended by ${this.child.signalCode ?? 'a signal'}`);
    }
    assertSuccess(this.program, exitCode, this.lastLogLine);
    return Buffer.concat(chunks);
  }

  /** Ends the process and waits for its exit. */
  async kill(): Promise<void> {
    this.child.kill('SIGKILL');
    await this.exitCode;
  }

  private fail(reason: unknown): void {
    this.failure ??= reason;
    this.child.kill('SIGKILL');
  }

  private readStdout(onChunk: (chunk: Buffer) => void): void {
    this.child.stdout.on('data', (chunk: Buffer) => {
      try {
        if (!this.failure) onChunk(chunk);
      } catch (error) {
        this.fail(error);
      }
    });
  }

  private readStderr(onProgress: RunOptions['onProgress']): void {
    createInterface({ input: this.child.stderr }).on('line', (line) => {
      const [, key, value] = PROGRESS_LINE.exec(line) ?? [];
      if (key === undefined) this.lastLogLine = line;
      else if (key === 'out_time_us' && Number(value) >= 0) onProgress?.(Number(value) / 1000);
    });
  }
}

function assertSuccess(program: string, exitCode: number, logLine: string): void {
  if (exitCode === 0) return;
  // The log line can name server paths, so it is the cause and not part of the message that clients see.
  throw new TaskError('CORRUPT_FILE', `${program} exited with code ${exitCode}`, { cause: new Error(logLine) });
}
