import { describe, expect, it } from 'vitest';

import { computeOutputDimensions, editSide, findSizeError, toggleLock, toResizeOptions } from './resize-form';

const LANDSCAPE = { width: 4000, height: 3000 };
const PORTRAIT = { width: 3000, height: 4000 };
const LOCKED = { keepAspect: true };

function createFile(name, dimensions) {
  return { id: name, path: name, name, format: 'jpg', sizeBytes: 1000, ...dimensions };
}

describe('resize form', () => {
  it('sends only the side that was edited last while the lock is on', () => {
    const form = editSide(editSide(LOCKED, LANDSCAPE, 'width', 800), LANDSCAPE, 'height', 300);

    expect(toResizeOptions(form, LANDSCAPE)).toEqual({ height: 300, keepAspect: true });
  });

  it('keeps the ratio of each image in a mixed batch', () => {
    const form = editSide(LOCKED, LANDSCAPE, 'width', 900);

    expect(computeOutputDimensions(form, PORTRAIT)).toEqual({ width: 900, height: 1200 });
  });

  it('keeps both shown sides when the lock is turned off', () => {
    const form = toggleLock(editSide(LOCKED, LANDSCAPE, 'width', 800), LANDSCAPE);

    expect(toResizeOptions(form, LANDSCAPE)).toEqual({ width: 800, height: 600, keepAspect: false });
  });

  it('derives the height from the width when the lock is turned on', () => {
    const form = toggleLock({ keepAspect: false, width: 800, height: 100 }, LANDSCAPE);

    expect(computeOutputDimensions(form, LANDSCAPE)).toEqual({ width: 800, height: 600 });
  });

  it('computes a percentage per image', () => {
    expect(computeOutputDimensions({ ...LOCKED, quickSizeIndex: 0 }, PORTRAIT)).toEqual({ width: 750, height: 1000 });
  });

  it('applies 1080 px to the long side', () => {
    expect(computeOutputDimensions({ ...LOCKED, quickSizeIndex: 3 }, PORTRAIT)).toEqual({ width: 810, height: 1080 });
  });

  it('does not enlarge a small image to 1080 px', () => {
    expect(computeOutputDimensions({ ...LOCKED, quickSizeIndex: 3 }, { width: 640, height: 480 })).toEqual({
      width: 640,
      height: 480,
    });
  });

  it('names the file whose computed side exceeds 16000 px', () => {
    const files = [createFile('wide.jpg', LANDSCAPE), createFile('tall.jpg', PORTRAIT)];

    expect(findSizeError({ ...LOCKED, width: 15_000 }, files)).toMatchObject({
      file: { name: 'tall.jpg' },
      dimensions: { width: 15_000, height: 20_000 },
    });
  });

  it('accepts a DPI change for an image whose side exceeds 16000 px', () => {
    expect(
      findSizeError({ ...LOCKED, dpi: 300 }, [createFile('large.heic', { width: 12_240, height: 16_320 })]),
    ).toBeUndefined();
  });
});
