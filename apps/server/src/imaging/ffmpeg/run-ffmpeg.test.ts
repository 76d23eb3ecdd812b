import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';

import { afterEach, expect, it, vi } from 'vitest';

import { getFixturePath } from '../../../../../test/fixtures/fixture-paths';
import { startImaging, stopImaging } from '../runtime';
import { createFrameReader } from './frame-reader';
import { getInputArguments, runFfmpeg } from './run-ffmpeg';

const ENDLESS_ARGUMENTS = '-re -f lavfi -i color=size=16x16 -f rawvideo pipe:1'.split(' ');

interface ProcessEntry {
  pid: number;
  parentPid: number;
}

/** Lists the FFmpeg processes that have not exited. */
function listFfmpegProcesses(): ProcessEntry[] {
  return execFileSync('ps', ['-A', '-o', 'pid=,ppid=,state=,comm='], { encoding: 'utf8' })
    .split('\n')
    .map((line) => line.trim().split(/\s+/))
    .filter(([, , state, command]) => command?.endsWith('ffmpeg') && !state?.startsWith('Z'))
    .map(([pid, parentPid]) => ({ pid: Number(pid), parentPid: Number(parentPid) }));
}

function listChildPids(parentPid = process.pid): number[] {
  return listFfmpegProcesses()
    .filter((entry) => entry.parentPid === parentPid)
    .map(({ pid }) => pid);
}

afterEach(() => vi.unstubAllEnvs());

it('refuses an input whose format is not in the allowlist', async () => {
  const args = [...getInputArguments(getFixturePath('30fps.mp4'), ['matroska']), '-f', 'null', 'pipe:1'];

  await expect(runFfmpeg(args, {})).rejects.toMatchObject({ code: 'CORRUPT_FILE' });
});

it('reports the timestamp of the output as progress', async () => {
  const timestamps: number[] = [];

  await runFfmpeg([...getInputArguments(getFixturePath('30fps.mp4'), ['mov']), '-f', 'null', 'pipe:1'], {
    onProgress: (outTimeMs) => timestamps.push(outTimeMs),
  });

  expect(timestamps.at(-1)).toBeGreaterThan(2900);
});

it('ends the process and rejects with the reason when the signal aborts', async () => {
  const controller = new AbortController();
  const reason = new Error('cancelled');

  const run = runFfmpeg(ENDLESS_ARGUMENTS, { signal: controller.signal, onStdout: () => controller.abort(reason) });

  await expect(run).rejects.toBe(reason);
  expect(listChildPids()).toEqual([]);
});

it('reports TIMEOUT after timeoutMs', async () => {
  await expect(runFfmpeg(ENDLESS_ARGUMENTS, { timeoutMs: 10 })).rejects.toMatchObject({ code: 'TIMEOUT' });
});

it('does not blame the input when another program ends the process', async () => {
  const run = runFfmpeg(ENDLESS_ARGUMENTS, {});
  for (const pid of listChildPids()) process.kill(pid, 'SIGKILL');

  await expect(run).rejects.toThrow('ffmpeg was ended by SIGKILL');
});

it('says what to install when FFmpeg is missing', async () => {
  vi.stubEnv('PATH', '/nonexistent');

  await expect(startImaging()).rejects.toThrow('FFmpeg 5.1 or later');
});

it('keeps the idle decoders until the last worker stops', async () => {
  await startImaging();
  await startImaging();

  await stopImaging();
  expect(listChildPids()).not.toEqual([]);
  await stopImaging();
  expect(listChildPids()).toEqual([]);
});

it('leaves no idle or running FFmpeg process when its parent is killed', async () => {
  const script = `
    import { startImaging } from '@pixmill/server/imaging/runtime';
    import { runFfmpeg } from '@pixmill/server/imaging/ffmpeg/run-ffmpeg';
    await startImaging();
    await runFfmpeg(${JSON.stringify(ENDLESS_ARGUMENTS)}, { onStdout: () => console.log('running') });`;
  const parent = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '--eval', script]);
  await once(parent.stdout, 'data');
  const pids = listChildPids(parent.pid);

  parent.kill('SIGKILL');

  expect(pids.length).toBeGreaterThan(1);
  await vi.waitFor(() => expect(listFfmpegProcesses().filter(({ pid }) => pids.includes(pid))).toEqual([]), 30_000);
});

it.each([1, 5, 100])('splits a PPM stream that arrives in chunks of %i bytes into frames', (chunkBytes) => {
  const stream = Buffer.from('P6\n2 1\n255\nabcdefP6\n2 1\n255\nghijkl');
  const frames: string[] = [];
  const readChunk = createFrameReader(({ width, height, pixels }) =>
    frames.push(`${width}x${height} ${pixels.toString()}`),
  );

  for (let offset = 0; offset < stream.length; offset += chunkBytes)
    readChunk(stream.subarray(offset, offset + chunkBytes));

  expect(frames).toEqual(['2x1 abcdef', '2x1 ghijkl']);
});
