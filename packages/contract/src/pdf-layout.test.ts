import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PAGE_ORIENTATIONS, PAGE_SIZES } from './options';
import { computeCompactDimensions, computeMaxMarginMm, computePageLayout } from './pdf-layout';

const LANDSCAPE_PHOTO = { width: 4000, height: 3000 };
const FIT_OPTIONS = { pageSize: 'fit', orientation: 'auto', marginMm: 0 } as const;

describe('computePageLayout', () => {
  it('centres a landscape photo between the margins of a portrait A4 page', () => {
    expect(computePageLayout(LANDSCAPE_PHOTO, { pageSize: 'a4', orientation: 'portrait', marginMm: 10 })).toEqual({
      page: { width: 210, height: 297 },
      marginMm: 10,
      image: { x: 10, y: 77.25, width: 190, height: 142.5 },
    });
  });

  it.each([
    { width: 4000, height: 3000, expected: { width: 279.4, height: 215.9 } },
    { width: 3000, height: 4000, expected: { width: 215.9, height: 279.4 } },
    { width: 3000, height: 3000, expected: { width: 215.9, height: 279.4 } },
  ])('orients an auto page for a $width x $height image', ({ expected, ...image }) => {
    expect(computePageLayout(image, { pageSize: 'letter', orientation: 'auto', marginMm: 0 }).page).toEqual(expected);
  });

  it.each([
    { dpi: undefined, expectedWidthMm: 254 },
    { dpi: 72, expectedWidthMm: 254 },
    { dpi: 150, expectedWidthMm: 508 },
  ])('makes a fit page of 3000 px at dpi $dpi $expectedWidthMm mm wide', ({ dpi, expectedWidthMm }) => {
    expect(computePageLayout({ width: 3000, height: 1500, dpi }, FIT_OPTIONS).page.width).toBeCloseTo(expectedWidthMm);
  });

  it('adds the margins to a fit page', () => {
    const { page } = computePageLayout({ width: 3000, height: 1500 }, { ...FIT_OPTIONS, marginMm: 10 });

    expect(page).toEqual({ width: expect.closeTo(274), height: expect.closeTo(147) });
  });

  it('keeps the image undistorted and inside margins of at most a quarter of a page of at most 200 inches', () => {
    const side = fc.integer({ min: 1, max: 20_000 });
    const images = fc.record({ width: side, height: side, dpi: fc.integer({ min: 1, max: 2400 }) });
    const pageOptions = fc.record({
      pageSize: fc.constantFrom(...PAGE_SIZES),
      orientation: fc.constantFrom(...PAGE_ORIENTATIONS),
      marginMm: fc.integer({ min: 0, max: 50 }),
    });
    const tolerance = 1e-6;

    fc.assert(
      fc.property(images, pageOptions, (source, options) => {
        const { page, marginMm, image } = computePageLayout(source, options);

        expect(Math.max(page.width, page.height)).toBeLessThanOrEqual(5080 + tolerance);
        expect(marginMm).toBeLessThanOrEqual(Math.min(page.width, page.height) / 4 + tolerance);
        expect(Math.min(image.x, image.y)).toBeCloseTo(marginMm);
        expect(image.width / image.height).toBeCloseTo(source.width / source.height);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('computeMaxMarginMm', () => {
  it('allows the whole range on A4', () => {
    expect(computeMaxMarginMm(LANDSCAPE_PHOTO, 'a4')).toBe(50);
  });

  it('allows 10 mm on the fit page of a 320x240 image', () => {
    expect(computeMaxMarginMm({ width: 320, height: 240 }, 'fit')).toBe(10);
  });
});

describe('computeCompactDimensions', () => {
  const options = { pageSize: 'a4', orientation: 'portrait', marginMm: 10 } as const;

  it('reduces a photo to 200 DPI on the page', () => {
    const layout = computePageLayout(LANDSCAPE_PHOTO, options);

    expect(computeCompactDimensions(LANDSCAPE_PHOTO, layout)).toEqual({ width: 1496, height: 1122 });
  });

  it('does not enlarge a small image', () => {
    const image = { width: 320, height: 240 };

    expect(computeCompactDimensions(image, computePageLayout(image, options))).toEqual({ width: 320, height: 240 });
  });
});
