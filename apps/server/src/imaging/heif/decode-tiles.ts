import { createFrameReader, type Frame } from '../ffmpeg/frame-reader';
import { DECODER_COUNT, scheduleRefill, takeProcess } from '../ffmpeg/process-pool';
import { getInputArguments } from '../ffmpeg/run-ffmpeg';
import { assertValidFile } from '../task-error';
import { createAnnexBStream } from './annex-b';
import type { Rectangle } from './geometry';
import type { PlacedTile } from './tile-layout';

/** Below this share of an image, one more process costs more than it saves. */
const MIN_PIXELS_PER_PROCESS = 1_000_000;

/** The buffer that receives the part `crop` of a coded image. */
export interface TileTarget {
  pixels: Buffer;
  crop: Rectangle;
  channelCount: 1 | 3;
  /** The FFmpeg filter chain that converts each frame's colours. */
  filter: string;
}

let activeImageCount = 0;

/** Returns the arguments of a decoder. They depend on no dimension, so it can start before the image arrives. */
export function getDecoderArguments(filter: string, channelCount: 1 | 3): string[] {
  const [pixelFormat, codec] = channelCount === 3 ? ['rgb24', 'ppm'] : ['gray', 'pgm'];
  return [
    ...['-threads', '1', '-filter_threads', '1', '-err_detect', 'explode', '-probesize', '32', '-f', 'hevc'],
    ...getInputArguments('pipe:0', ['hevc']),
    ...['-vf', filter, '-pix_fmt', pixelFormat, '-fps_mode', 'passthrough'],
    ...['-threads', '1', '-c:v', codec, '-f', 'image2pipe', 'pipe:1'],
  ];
}

/** Decodes `tiles` into `target` on parallel FFmpeg processes; concurrent images share the cores. */
export async function decodeTiles(
  data: Buffer,
  tiles: PlacedTile[],
  target: TileTarget,
  signal: AbortSignal,
): Promise<void> {
  signal.throwIfAborted();
  activeImageCount += 1;
  const processCount = Math.min(
    tiles.length,
    Math.ceil(DECODER_COUNT / activeImageCount),
    Math.ceil((target.crop.width * target.crop.height) / MIN_PIXELS_PER_PROCESS),
  );
  const failure = new AbortController();
  const groupSignal = AbortSignal.any([signal, failure.signal]);
  // Interleaving spreads the detailed regions, which decode slowest, over the processes.
  const runs = Array.from({ length: processCount }, (_, processIndex) => {
    const group = tiles.filter((_tile, index) => index % processCount === processIndex);
    return decodeGroup(data, group, target, groupSignal).catch((error: unknown) => failure.abort(error));
  });
  await Promise.all(runs);
  activeImageCount -= 1;
  scheduleRefill('decoded');
  groupSignal.throwIfAborted();
}

async function decodeGroup(data: Buffer, tiles: PlacedTile[], target: TileTarget, signal: AbortSignal): Promise<void> {
  const stdin = createAnnexBStream(
    data,
    tiles.map(({ item }) => item),
  );
  let frameCount = 0;
  const onStdout = createFrameReader((frame) => {
    const tile = tiles[frameCount];
    assertValidFile(tile, `The HEVC stream has more frames than its ${tiles.length} tiles`);
    copyFrame(frame, tile, target);
    frameCount += 1;
  });
  await takeProcess(getDecoderArguments(target.filter, target.channelCount)).run({ signal, stdin, onStdout });
  assertValidFile(frameCount === tiles.length, `Decoded ${frameCount} of ${tiles.length} tiles`);
}

function copyFrame(frame: Frame, tile: PlacedTile, { pixels, crop, channelCount }: TileTarget): void {
  // A frame may be larger than its item, since HEVC cannot code every size.
  assertValidFile(
    frame.width >= tile.width && frame.height >= tile.height,
    `Frame ${frame.width}x${frame.height} is smaller than its tile, ${tile.width}x${tile.height}`,
  );
  const left = Math.max(tile.left, crop.left);
  const rowBytes = (Math.min(tile.left + tile.width, crop.left + crop.width) - left) * channelCount;
  const bottom = Math.min(tile.top + tile.height, crop.top + crop.height);
  for (let row = Math.max(tile.top, crop.top); row < bottom; row += 1) {
    const sourceOffset = ((row - tile.top) * frame.width + left - tile.left) * channelCount;
    const targetOffset = ((row - crop.top) * crop.width + left - crop.left) * channelCount;
    frame.pixels.copy(pixels, targetOffset, sourceOffset, sourceOffset + rowBytes);
  }
}
