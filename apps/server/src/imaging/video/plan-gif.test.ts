import { describe, expect, it } from 'vitest';

import { planGif } from './plan-gif';

const PORTRAIT = { width: 1080, height: 1920, durationMs: 20_000 };
const OPTIONS = { startMs: 0, endMs: 5000, fps: 15, loop: 0, maxWidth: 480 } as const;

describe('planGif', () => {
  it('limits the displayed width to maxWidth', () => {
    expect(planGif(PORTRAIT, OPTIONS)).toMatchObject({ width: 480, height: 853, frameCount: 75, isDownscaled: false });
  });

  it('ends a trim that is longer than the video with the video', () => {
    expect(planGif({ ...PORTRAIT, durationMs: 2000 }, OPTIONS).frameCount).toBe(30);
  });

  it('gives a trim that is shorter than a frame one frame', () => {
    expect(planGif(PORTRAIT, { ...OPTIONS, endMs: 1 }).frameCount).toBe(1);
  });

  it('reduces the longest and largest portrait GIF to the pixel limit', () => {
    const plan = planGif(PORTRAIT, { ...OPTIONS, endMs: 15_000, fps: 30, maxWidth: 720 });

    expect(plan).toMatchObject({ width: 570, height: 1013, frameCount: 450, isDownscaled: true });
  });

  it('refuses a trim that starts after the video ends', () => {
    expect(() => planGif(PORTRAIT, { ...OPTIONS, startMs: 20_000, endMs: 21_000 })).toThrow(
      'startMs 20000 is not before durationMs 20000',
    );
  });
});
