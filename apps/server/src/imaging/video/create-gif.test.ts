import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import type { GifOptions } from '@pixmill/contract/options';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import {
  BLUE,
  expectColor,
  getInputPath,
  GREEN,
  readFixture,
  RED,
  runOperation,
  type TestInput,
  type TestOutput,
} from '../../../../../test/fixtures/imaging-harness';
import { createGif } from './create-gif';
import { inspectVideo } from './inspect-video';

const OPTIONS: GifOptions = { startMs: 0, endMs: 1000, fps: 10, loop: 0, maxWidth: 480 };
/** Three frames, red, green and blue, that start at 0 s, 0.1 s and 2 s. */
const VARIABLE_RATE_GRAPH =
  "color=size=64x64:rate=10:duration=0.3,format=gbrp,geq=r='255*eq(N,0)':g='255*eq(N,1)':b='255*eq(N,2)'," +
  "setpts='if(eq(N,2),20,N)',format=yuv420p";

/** Returns a clip of the lavfi filter graph `graph`. `output` is FFmpeg's output options, the container included. */
async function createClip(graph: string, output: string): Promise<Buffer> {
  const path = await getInputPath(Buffer.alloc(0));
  const args = ['-v', 'error', '-y', '-f', 'lavfi', '-i', graph, '-fps_mode', 'passthrough', ...output.split(' ')];
  execFileSync('ffmpeg', [...args, path]);
  return readFile(path);
}

function convert(input: TestInput, options: Partial<GifOptions> = {}): Promise<TestOutput> {
  return runOperation(createGif, input, { ...OPTIONS, ...options });
}

async function readTiming(gif: Buffer): Promise<{ frameCount?: number; durationMs: number; playCount?: number }> {
  const { pages, delay = [], loop } = await sharp(gif).metadata();
  return { frameCount: pages, durationMs: delay.reduce((sum, value) => sum + value, 0), playCount: loop };
}

async function readPixel(gif: Buffer, page: number, left = 8, top = 8): Promise<number[]> {
  return [...(await sharp(gif, { page }).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

describe('createGif', () => {
  it('lasts 3.0 s at 30 fps and omits the loop block for one play', async () => {
    const { data } = await convert('30fps.mp4', { endMs: 3000, fps: 30, loop: 1 });

    expect(await readTiming(data)).toEqual({ frameCount: 90, durationMs: 3000, playCount: 1 });
    expect(data.includes('NETSCAPE')).toBe(false);
  });

  it.each([
    { loop: 0, storedCount: 0 },
    { loop: 3, storedCount: 2 },
  ])('stores $storedCount repetitions for loop $loop', async ({ loop, storedCount }) => {
    const { data } = await convert('30fps.mp4', { endMs: 200, loop });

    expect(data.readUInt16LE(data.indexOf('NETSCAPE2.0') + 13)).toBe(storedCount);
  });

  it('turns a rotated video upright without enlarging it', async () => {
    const output = await convert('rotated.mp4', { endMs: 200 });

    expect(output).toMatchObject({ format: 'gif', width: 180, height: 320, sizeBytes: output.data.length });
    // The red bar on the left of the stored frames is at the top after a clockwise quarter turn.
    expectColor(await readPixel(output.data, 0, 20, 20), RED, 12);
  });

  it('reduces a WEBM to maxWidth with square pixels', async () => {
    const clip = await createClip('color=red:size=500x250:rate=5:duration=0.4,setsar=2', '-c:v libvpx -f webm');

    expect(await sharp((await convert(clip)).data).metadata()).toMatchObject({ width: 480, height: 120 });
  });

  it('shows the frame that began before the trim of a variable frame rate clip', async () => {
    const clip = await createClip(VARIABLE_RATE_GRAPH, '-c:v mpeg4 -q:v 1 -f mp4');

    const { data } = await convert(clip, { startMs: 1000, endMs: 2100 });

    expect(await readTiming(data)).toMatchObject({ frameCount: 11, durationMs: 1100 });
    expectColor(await readPixel(data, 0), GREEN, 12);
    expectColor(await readPixel(data, 9), GREEN, 12);
    expectColor(await readPixel(data, 10), BLUE, 12);
  });

  it('holds the last frame while only the audio continues', async () => {
    const clip = await createClip(
      'color=red:size=64x64:duration=0.4[out0];sine=duration=1.5[out1]',
      '-c:v mpeg4 -f mp4',
    );

    expect(await readTiming((await convert(clip)).data)).toMatchObject({ frameCount: 10, durationMs: 1000 });
  });

  it('tone-maps the reference white of 10-bit HLG HEVC to a light grey', async () => {
    const tags = '-color_primaries bt2020 -color_trc arib-std-b67 -colorspace bt2020nc';
    const output = `-pix_fmt yuv420p10le -c:v libx265 -x265-params log-level=none ${tags} -f mov`;
    const clip = await createClip('color=0xbfbfbf:size=64x64:duration=0.2', output);

    // Without tone mapping the level would stay 191.
    expectColor(await readPixel((await convert(clip)).data, 0), [215, 215, 215]);
  });

  it('decodes a full-range BT.709 video with its own matrix and range', async () => {
    const graph =
      'color=0xc8503c:size=64x64:duration=0.2,format=rgb24,scale=out_color_matrix=bt709:out_range=pc,format=yuv420p';
    const clip = await createClip(graph, '-color_range pc -colorspace bt709 -c:v libx264 -f mp4');

    expectColor(await readPixel((await convert(clip)).data, 0), [200, 80, 60], 4);
  });

  it('reports progress that only rises, during both decoding and encoding', async () => {
    const values: number[] = [];

    await runOperation(
      (path, options, context) => createGif(path, options, { ...context, onProgress: (value) => values.push(value) }),
      '30fps.mp4',
      OPTIONS,
    );

    expect(values).toEqual(values.toSorted((first, second) => first - second));
    expect(values.some((value) => value > 0.5 && value <= 0.6)).toBe(true);
    expect(values.at(-1)).toBeGreaterThan(0.9);
  });

  it('fails with CORRUPT_FILE for a truncated MP4', async () => {
    const video = await readFixture('30fps.mp4');

    await expect(convert(video.subarray(0, video.length / 2), { endMs: 3000 })).rejects.toMatchObject({
      code: 'CORRUPT_FILE',
    });
  });
});

describe('inspectVideo', () => {
  it('returns the displayed dimensions and the duration of a rotated video', async () => {
    expect(await inspectVideo(await getInputPath('rotated.mp4'))).toMatchObject({
      width: 180,
      height: 320,
      durationMs: 3000,
    });
  });

  it('measures a WEBM that declares no duration', async () => {
    const clip = await createClip('color=size=64x64:rate=10:duration=2', '-c:v libvpx -live 1 -f webm');

    expect((await inspectVideo(await getInputPath(clip))).durationMs).toBe(2000);
  });

  it('refuses a truncated WEBM', async () => {
    const clip = await createClip('testsrc2=size=64x64:duration=1', '-c:v libvpx -f webm');

    await expect(inspectVideo(await getInputPath(clip.subarray(0, -2000)))).rejects.toMatchObject({
      code: 'CORRUPT_FILE',
    });
  });

  it('refuses a file with only audio', async () => {
    const clip = await createClip('sine=duration=0.2', '-f mp4');

    await expect(inspectVideo(await getInputPath(clip))).rejects.toMatchObject({ code: 'UNSUPPORTED_FORMAT' });
  });
});
