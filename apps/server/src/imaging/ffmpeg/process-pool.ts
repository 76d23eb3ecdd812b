import { availableParallelism } from 'node:os';

import type { FfmpegProcess } from './ffmpeg-process';
import { startFfmpeg } from './run-ffmpeg';

/** The number of distinct commands that keep idle processes. */
const MAX_COMMAND_COUNT = 2;
/**
 * Starting a process blocks the event loop and uses a core, so the pool refills once the output has had time to
 * download. The delay after decoding applies to an operation that is slow or fails.
 */
const REFILL_DELAYS_MS = { decoded: 1000, finished: 60 };
const MAX_PROCESSES_PER_COMMAND = 8;

/** The number of processes that decode one image on an idle machine. */
export const DECODER_COUNT = Math.min(availableParallelism(), MAX_PROCESSES_PER_COMMAND);

interface PooledCommand {
  args: string[];
  idleProcesses: FfmpegProcess[];
}

/**
 * FFmpeg takes about 100 ms to load, a third of a HEIC conversion, so processes are started in advance and wait on
 * stdin. Each process serves one image, which keeps decoder state from crossing between users.
 * The map is ordered from the least to the most recently used command, and is undefined while the pool is stopped.
 */
let commands: Map<string, PooledCommand> | undefined;
let refillTimer: NodeJS.Timeout | undefined;

export function startProcessPool(defaultArguments: string[]): void {
  commands ??= new Map();
  markCommandUsed(defaultArguments);
  refillPool();
}

export async function stopProcessPool(): Promise<void> {
  const idleProcesses = [...(commands?.values() ?? [])].flatMap((command) => command.idleProcesses);
  commands = undefined;
  clearTimeout(refillTimer);
  await Promise.all(idleProcesses.map((ffmpeg) => ffmpeg.kill()));
}

/** Returns an idle process that was started with `args`, or starts one. */
export function takeProcess(args: string[]): FfmpegProcess {
  const idleProcess = markCommandUsed(args)?.idleProcesses.shift();
  return idleProcess?.isRunning ? idleProcess : startFfmpeg(args);
}

/** Schedules the replacement of the processes that were taken. */
export function scheduleRefill(stage: keyof typeof REFILL_DELAYS_MS): void {
  clearTimeout(refillTimer);
  if (commands) refillTimer = setTimeout(refillPool, REFILL_DELAYS_MS[stage]);
}

function markCommandUsed(args: string[]): PooledCommand | undefined {
  const key = args.join(' ');
  const command = commands?.get(key) ?? { args, idleProcesses: [] };
  commands?.delete(key);
  return commands?.set(key, command).get(key);
}

function refillPool(): void {
  if (!commands) return;
  for (const [key, { args, idleProcesses }] of commands) {
    if (commands.size > MAX_COMMAND_COUNT) {
      commands.delete(key);
      for (const ffmpeg of idleProcesses) void ffmpeg.kill();
    } else {
      while (idleProcesses.length < DECODER_COUNT) idleProcesses.push(startFfmpeg(args));
    }
  }
}
