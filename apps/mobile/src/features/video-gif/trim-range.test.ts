import { gifOptionsSchema } from '@pixmill/contract/options';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getFirstRange, moveRange } from './trim-range';

describe('getFirstRange', () => {
  it.each([
    [60_000, 5000],
    [2967, 2967],
  ])('selects the start of a video of %i ms up to %i ms', (durationMs, endMs) => {
    expect(getFirstRange(durationMs)).toEqual({ startMs: 0, endMs });
  });
});

describe('moveRange', () => {
  it.each([
    ['rounds to a tenth of a second', 'start', 1234, 21_200, 25_000],
    ['pushes the end to keep half a second', 'start', 8000, 28_000, 28_500],
    ['pulls the end to keep 15 s', 'start', -18_000, 2000, 17_000],
    ['pulls the start to keep 15 s', 'end', 20_000, 30_000, 45_000],
    ['stops at the last frame', 'end', 99_000, 44_967, 59_967],
    ['keeps the length at the start of the video', 'range', -99_000, 0, 5000],
    ['keeps the length at the end of the video', 'range', 99_000, 54_967, 59_967],
  ] as const)('%s', (_name, target, deltaMs, startMs, endMs) => {
    expect(moveRange({ startMs: 20_000, endMs: 25_000 }, target, deltaMs, 59_967)).toEqual({ startMs, endMs });
  });

  it('gives a range inside the video that the server accepts after any sequence of moves', () => {
    const moves = fc.array(
      fc.tuple(fc.constantFrom('start', 'end', 'range'), fc.double({ min: -70_000, max: 70_000, noNaN: true })),
    );

    fc.assert(
      fc.property(fc.integer({ min: 1, max: 60_000 }), moves, (durationMs, steps) => {
        const range = steps.reduce(
          (current, [target, deltaMs]) => moveRange(current, target, deltaMs, durationMs),
          getFirstRange(durationMs),
        );

        return (
          range.endMs <= durationMs && gifOptionsSchema.safeParse({ ...range, fps: 15, loop: 0, maxWidth: 480 }).success
        );
      }),
      { seed: 6, numRuns: 1000 },
    );
  });
});
