import { appendFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';

import { MIME_TYPES } from '@pixmill/contract/formats';
import type { GifOptions } from '@pixmill/contract/options';
import type { TaskOutput } from '@pixmill/contract/tasks';

import type { RunOptions } from '../ffmpeg/ffmpeg-process';
import {
  getRgbConversionFilter,
  getSrgbConversionFilter,
  type NclxColor,
  needsSrgbConversion,
} from '../ffmpeg/color-filters';
import { getInputArguments, runFfmpeg } from '../ffmpeg/run-ffmpeg';
import { assertValidFile } from '../task-error';
import type { OperationContext } from '../types';
import { inspectVideo, VIDEO_DEMUXERS, VIDEO_STREAM } from './inspect-video';
import { type GifPlan, planGif } from './plan-gif';

/** The share of the reported progress that decoding takes; encoding takes the rest. */
const DECODE_PROGRESS_SHARE = 0.6;
const RGB_BYTES_PER_PIXEL = 3;
/** Removes chroma noise and flicker, which LZW cannot compress, and leaves the luma detail within a frame alone. */
const DENOISE_FILTER = 'hqdn3d=luma_spatial=0.01:chroma_spatial=4:luma_tmp=3:chroma_tmp=6';
/** The histogram of every fourth row and column gives as good a palette as the full one, far sooner. */
const PALETTE_FILTER = "scale='ceil(iw/4)':'ceil(ih/4)':flags=neighbor,palettegen=max_colors=192";
/** Ordered dithering is the same in every frame, so unchanged areas stay transparent. Error diffusion is not. */
const DITHER_FILTER = 'paletteuse=dither=bayer:bayer_scale=4';

/**
 * Converts a part of a video to a GIF. The frames go through a file, because a single filter graph would hold all of
 * them in memory until the palette is complete, and report no progress until then.
 */
export async function createGif(
  inputPath: string,
  options: GifOptions,
  context: OperationContext,
): Promise<TaskOutput> {
  const video = await inspectVideo(inputPath, context.signal);
  const plan = planGif(video, options);
  const framesPath = join(context.temporaryDirectory, 'frames.rgb');
  await decodeFrames(inputPath, framesPath, plan, video.color, context);
  const sizeBytes = await encodeFrames(framesPath, plan, options.loop, context);
  const { width, height, isDownscaled } = plan;
  return {
    format: 'gif',
    mimeType: MIME_TYPES.gif,
    sizeBytes,
    width,
    height,
    notices: isDownscaled ? ['downscaled'] : [],
  };
}

/** Writes the planned frames, upright and in sRGB, as raw RGB. */
async function decodeFrames(
  inputPath: string,
  framesPath: string,
  plan: GifPlan,
  color: NclxColor,
  { signal, onProgress }: OperationContext,
): Promise<void> {
  const scaledColor = { ...color, isFullRange: false };
  const filters = [
    // Resampling by timestamp comes before the trim, so that a frame that began before `startMs` is still shown.
    `fps=${plan.fps}:start_time=0`,
    // The video stream can end before the audio stream, which sets the duration.
    'tpad=stop=-1:stop_mode=clone',
    `trim=end_frame=${plan.frameCount}`,
    `scale=${plan.width}:${plan.height}:in_range=${color.isFullRange ? 'pc' : 'tv'}:out_range=tv`,
    'format=yuv444p10le',
    DENOISE_FILTER,
    needsSrgbConversion(scaledColor, false)
      ? getSrgbConversionFilter(scaledColor)
      : getRgbConversionFilter(scaledColor),
  ];
  const args = [
    ...['-noaccurate_seek', '-ss', `${plan.startMs}ms`, ...getInputArguments(inputPath, VIDEO_DEMUXERS)],
    ...['-map', `0:${VIDEO_STREAM}`, '-vf', filters.join(','), '-pix_fmt', 'rgb24', '-f', 'rawvideo'],
  ];
  const durationMs = getDurationMs(plan);
  const sizeBytes = await runFfmpegToFile(args, framesPath, {
    signal,
    onProgress: (outTimeMs) => onProgress(Math.min(1, outTimeMs / durationMs) * DECODE_PROGRESS_SHARE),
  });
  const frameCount = sizeBytes / (plan.width * plan.height * RGB_BYTES_PER_PIXEL);
  assertValidFile(frameCount === plan.frameCount, `The video has ${frameCount} of ${plan.frameCount} frames`);
}

/** Writes the GIF to the output path and returns its size in bytes. */
async function encodeFrames(
  framesPath: string,
  plan: GifPlan,
  playCount: number,
  { outputPath, signal, onProgress }: OperationContext,
): Promise<number> {
  const framesInput = [
    ...['-f', 'rawvideo', '-pixel_format', 'rgb24', '-video_size', `${plan.width}x${plan.height}`],
    ...['-framerate', `${plan.fps}`, ...getInputArguments(framesPath, ['rawvideo'])],
  ];
  const paletteOutput = ['-vf', PALETTE_FILTER, '-pix_fmt', 'bgra', '-f', 'rawvideo', 'pipe:1'];
  const palette = await runFfmpeg([...framesInput, ...paletteOutput], { signal });

  const paletteInput = ['-f', 'rawvideo', '-pixel_format', 'bgra', '-video_size', '16x16'];
  // A GIF stores the repetitions after the first play, where 0 is infinite; -1 makes FFmpeg omit the loop block.
  const repeatCount = playCount === 1 ? -1 : Math.max(0, playCount - 1);
  const args = [
    ...[...framesInput, ...paletteInput, ...getInputArguments('pipe:0', ['rawvideo'])],
    ...['-filter_complex', DITHER_FILTER, '-loop', `${repeatCount}`, '-final_delay', `${plan.finalDelay}`, '-f', 'gif'],
  ];
  const durationMs = getDurationMs(plan);
  return runFfmpegToFile(args, outputPath, {
    signal,
    stdin: palette,
    onProgress: (outTimeMs) =>
      onProgress(DECODE_PROGRESS_SHARE + Math.min(1, outTimeMs / durationMs) * (1 - DECODE_PROGRESS_SHARE)),
  });
}

function getDurationMs({ frameCount, fps }: GifPlan): number {
  return (frameCount * 1000) / fps;
}

/** Runs FFmpeg with its stdout written to `path`, and returns the number of bytes. */
async function runFfmpegToFile(args: string[], path: string, options: RunOptions): Promise<number> {
  const file = await open(path, 'w');
  try {
    // A synchronous write holds FFmpeg back while the disk is slow, and its error ends the process.
    await runFfmpeg([...args, 'pipe:1'], { ...options, onStdout: (chunk) => appendFileSync(file.fd, chunk) });
    return (await file.stat()).size;
  } finally {
    await file.close();
  }
}
