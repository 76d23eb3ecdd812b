import { describe, expect, it } from 'vitest';

import type { InputFile } from '@/features/picker/input-file';

import { estimatePdfBytes, findMarginViolation, getFirstPdfOptions, movePage } from './page-rules';

function createFile(overrides: Partial<InputFile> = {}): InputFile {
  return {
    id: 'a',
    path: 'a',
    name: 'a',
    format: 'jpg',
    sizeBytes: 4_000_000,
    width: 4000,
    height: 3000,
    ...overrides,
  };
}

describe('getFirstPdfOptions', () => {
  it.each([
    ['US', 'letter'],
    ['CA', 'letter'],
    ['DE', 'a4'],
    [undefined, 'a4'],
  ])('starts region %s with %s', (regionCode, expected) => {
    expect(getFirstPdfOptions(regionCode).pageSize).toBe(expected);
  });
});

describe('findMarginViolation', () => {
  const files = [createFile(), createFile({ width: 600, height: 600 }), createFile({ width: 300, height: 300 })];

  it('names the page with the smallest limit, so that one correction suffices', () => {
    expect(findMarginViolation(files, { pageSize: 'fit', marginMm: 50 })).toEqual({ pageIndex: 2, maxMarginMm: 12 });
  });

  it('accepts a margin at the limit', () => {
    expect(findMarginViolation(files, { pageSize: 'fit', marginMm: 12 })).toBeUndefined();
  });

  it('accepts 50 mm on A4 for any image', () => {
    expect(findMarginViolation(files, { pageSize: 'a4', marginMm: 50 })).toBeUndefined();
  });

  it('accepts any margin without pages', () => {
    expect(findMarginViolation([], { pageSize: 'fit', marginMm: 50 })).toBeUndefined();
  });
});

describe('movePage', () => {
  it.each([
    [0, 2, 'bcad'],
    [3, 1, 'adbc'],
    [1, 1, 'abcd'],
  ])('moves index %i to %i', (fromIndex, toIndex, expected) => {
    const files = [...'abcd'].map((id) => createFile({ id }));

    expect(
      movePage(files, fromIndex, toIndex)
        .map(({ id }) => id)
        .join(''),
    ).toBe(expected);
  });
});

describe('estimatePdfBytes', () => {
  const options = { pageSize: 'a4', orientation: 'auto', marginMm: 10 } as const;

  it('adds 1.5 KB a page to original JPEGs', () => {
    expect(estimatePdfBytes([createFile(), createFile()], { ...options, imageQuality: 'original' })).toBe(8_003_000);
  });

  it('expects a HEIC to grow as a JPEG', () => {
    expect(estimatePdfBytes([createFile({ format: 'heic' })], { ...options, imageQuality: 'original' })).toBe(
      6_001_500,
    );
  });

  it('sizes a compact page by its pixels at 200 DPI', () => {
    expect(estimatePdfBytes([createFile()], { ...options, imageQuality: 'compact' })).toBe(270_107);
  });

  it('never expects a compact page to exceed the original', () => {
    expect(estimatePdfBytes([createFile({ sizeBytes: 50_000 })], { ...options, imageQuality: 'compact' })).toBe(51_500);
  });
});
