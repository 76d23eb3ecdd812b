import { expect, it } from 'vitest';

import { createStrokePath } from './stroke-path';

it('rounds a corner with a curve and still ends at the last point', () => {
  expect(
    createStrokePath([
      { x: 0, y: 0 },
      { x: 10, y: 0 },
      { x: 10, y: 10 },
    ]),
  ).toBe('M0 0Q10 0 10 5L10 10');
});

it('gives a single point a length, so that it is drawn as a dot', () => {
  expect(createStrokePath([{ x: 1.234, y: 5 }])).toBe('M1.23 5h0.01');
});
