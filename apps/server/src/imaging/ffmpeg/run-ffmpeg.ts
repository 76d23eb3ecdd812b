import { FfmpegProcess, type RunOptions } from './ffmpeg-process';

const PROBE_TIMEOUT_MS = 20_000;

/** Returns the arguments that open `path`, or stdin if it is `pipe:0`, with only the demuxers in `formats`. */
export function getInputArguments(path: string, formats: readonly string[]): string[] {
  const [protocol, url] = path === 'pipe:0' ? ['pipe', path] : ['file', `file:${path}`];
  return ['-protocol_whitelist', protocol, '-format_whitelist', formats.join(','), '-i', url];
}

/** Starts FFmpeg so that it stops at the first error. */
export function startFfmpeg(args: string[]): FfmpegProcess {
  return new FfmpegProcess('ffmpeg', ['-nostdin', '-xerror', ...args]);
}

/** Runs FFmpeg and returns its stdout. `args` must name `pipe:1` as the output. */
export async function runFfmpeg(args: string[], options: RunOptions): Promise<Buffer> {
  options.signal?.throwIfAborted();
  const progressArguments = options.onProgress ? ['-progress', 'pipe:2', '-stats_period', '0.2'] : [];
  return startFfmpeg([...progressArguments, ...args]).run(options);
}

/** Runs ffprobe and returns its stdout. */
export async function runFfprobe(args: string[], signal?: AbortSignal): Promise<string> {
  const stdout = await new FfmpegProcess('ffprobe', args).run({ signal, timeoutMs: PROBE_TIMEOUT_MS });
  return stdout.toString();
}
