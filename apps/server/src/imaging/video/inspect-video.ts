import type { Dimensions } from '@pixmill/contract/resize';
import { z } from 'zod';

import type { NclxColor } from '../ffmpeg/color-filters';
import { getInputArguments, runFfprobe } from '../ffmpeg/run-ffmpeg';
import { assertValidFile, runParser, TaskError } from '../task-error';
import { assertWebmComplete } from './webm';

export const VIDEO_DEMUXERS = ['mov', 'matroska'];
/** The first video stream that is not a cover picture. */
export const VIDEO_STREAM = 'V:0';

/** ffprobe's names as ITU-T H.273 code points. Primaries and transfers that are absent are treated as sRGB. */
const PRIMARIES: Record<string, number> = { bt2020: 9, smpte431: 11, smpte432: 12 };
const TRANSFERS: Record<string, number> = { smpte2084: 16, 'arib-std-b67': 18 };
const MATRICES: Record<string, number> = { bt709: 1, gbr: 6, bt470bg: 5, smpte170m: 6, bt2020nc: 9 };
const BT709 = 1;
const BT601 = 6;
/** Players assume BT.709 for an untagged video from this size on, and BT.601 below it. */
const MIN_HD_SIDE = 720;

/** Displayed dimensions, after the sample aspect ratio and the rotation are applied. */
interface VideoInfo extends Dimensions {
  durationMs: number;
  color: NclxColor;
}

const streamSchema = z.object({
  codec_name: z.string().optional(),
  width: z.number().default(0),
  height: z.number().default(0),
  sample_aspect_ratio: z.string().default('1:1'),
  color_primaries: z.string().default('unknown'),
  color_transfer: z.string().default('unknown'),
  color_space: z.string().default('unknown'),
  color_range: z.string().default('unknown'),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});
const headerSchema = z.object({
  streams: z.array(streamSchema).default([]),
  format: z.object({ duration: z.coerce.number().optional() }),
});
const packetsSchema = z.object({
  packets: z.array(z.object({ pts_time: z.coerce.number().default(0), duration_time: z.coerce.number().default(0) })),
});

type Stream = z.infer<typeof streamSchema>;

/** Reads the header of an MP4, MOV or WEBM file. */
export async function inspectVideo(path: string, signal?: AbortSignal): Promise<VideoInfo> {
  await assertWebmComplete(path);
  const { streams, format } = await probeVideo(path, 'stream:format=duration', headerSchema, signal);
  const [stream] = streams;
  if (stream?.codec_name === undefined) {
    throw new TaskError('UNSUPPORTED_FORMAT', 'The file has no video stream with a known codec');
  }
  const { width, height } = getDisplayedDimensions(stream);
  const durationMs = Math.round((format.duration ?? (await measureDuration(path, signal))) * 1000);
  assertValidFile(
    width > 0 && height > 0 && durationMs > 0,
    `The video is ${width}x${height} and ${durationMs} ms long`,
  );
  return { width, height, durationMs, color: getColor(stream) };
}

async function probeVideo<Result>(
  path: string,
  entries: string,
  schema: z.ZodType<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  const selection = ['-select_streams', VIDEO_STREAM, '-show_entries', entries, '-of', 'json=compact=1'];
  const json = await runFfprobe([...selection, ...getInputArguments(path, VIDEO_DEMUXERS)], signal);
  return runParser('video header', () => schema.parse(JSON.parse(json)));
}

/** Returns the duration in seconds from the packets. A WEBM that was recorded as a stream declares none. */
async function measureDuration(path: string, signal: AbortSignal | undefined): Promise<number> {
  const { packets } = await probeVideo(path, 'packet=pts_time,duration_time', packetsSchema, signal);
  const end = packets.reduce((latest, packet) => Math.max(latest, packet.pts_time + packet.duration_time), 0);
  return end - (packets[0]?.pts_time ?? 0);
}

function getDisplayedDimensions(stream: Stream): Dimensions {
  const [sampleWidth, sampleHeight] = stream.sample_aspect_ratio.split(':').map(Number);
  const width = sampleWidth && sampleHeight ? Math.round((stream.width * sampleWidth) / sampleHeight) : stream.width;
  const isTransposed = stream.side_data_list.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  return isTransposed ? { width: stream.height, height: width } : { width, height: stream.height };
}

function getColor(stream: Stream): NclxColor {
  return {
    primaries: PRIMARIES[stream.color_primaries] ?? BT709,
    transfer: TRANSFERS[stream.color_transfer] ?? BT709,
    matrix: MATRICES[stream.color_space] ?? (Math.min(stream.width, stream.height) >= MIN_HD_SIDE ? BT709 : BT601),
    isFullRange: stream.color_range === 'pc',
  };
}
