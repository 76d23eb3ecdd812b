import { MAX_PIXEL_COUNT, SIDE_RANGE } from '@pixmill/contract/limits';
import type { ResizeOptions } from '@pixmill/contract/options';
import { computeResizedDimensions, type Dimensions } from '@pixmill/contract/resize';

import { getDimensions } from '@/features/picker/get-dimensions';
import type { InputFile } from '@/features/picker/input-file';

export type Side = keyof Dimensions;
type QuickSize = { scale: number } | { longSide: number };

export const QUICK_SIZES: QuickSize[] = [{ scale: 0.25 }, { scale: 0.5 }, { scale: 0.75 }, { longSide: 1080 }];

export interface ResizeForm {
  /** Null stands for an emptied field, so that it differs from one that was never edited. */
  width?: number | null;
  height?: number | null;
  dpi?: number | null;
  /** An index into `QUICK_SIZES`; it replaces `width` and `height`. */
  quickSizeIndex?: number;
  keepAspect: boolean;
  keepLocation?: boolean;
}

function computeQuickSide(source: Dimensions, quickSize: QuickSize): Partial<Dimensions> {
  const side = source.width >= source.height ? 'width' : 'height';
  const length = 'scale' in quickSize ? Math.round(source[side] * quickSize.scale) : quickSize.longSide;
  return { [side]: Math.max(1, Math.min(source[side], length)) };
}

/** Returns the options for an image of size `source`: the edited values only, so that it keeps its own ratio. */
export function toResizeOptions(form: ResizeForm, source: Dimensions | undefined): ResizeOptions {
  const { keepAspect, keepLocation } = form;
  const dpi = form.dpi ?? undefined;
  const quickSize = QUICK_SIZES[form.quickSizeIndex ?? -1];
  if (quickSize && source) return { ...computeQuickSide(source, quickSize), keepAspect: true, dpi, keepLocation };
  return { width: form.width ?? undefined, height: form.height ?? undefined, keepAspect, dpi, keepLocation };
}

/** Returns the output size of `source`, or undefined if it is unknown or a typed side is not a positive number. */
export function computeOutputDimensions(form: ResizeForm, source: Dimensions | undefined): Dimensions | undefined {
  const options = toResizeOptions(form, source);
  const hasUnusableSide = [options.width, options.height].some((side) => side !== undefined && !(side > 0));
  return source && !hasUnusableSide ? computeResizedDimensions(source, options) : undefined;
}

/** Returns the form after the user typed `value` in `side`. With the lock on, the other side follows again. */
export function editSide(
  form: ResizeForm,
  source: Dimensions | undefined,
  side: Side,
  value: number | undefined,
): ResizeForm {
  const otherSide = side === 'width' ? 'height' : 'width';
  const shownOtherValue =
    form.quickSizeIndex === undefined ? form[otherSide] : computeOutputDimensions(form, source)?.[otherSide];
  return {
    ...form,
    quickSizeIndex: undefined,
    [side]: value ?? null,
    [otherSide]: form.keepAspect ? undefined : shownOtherValue,
  };
}

/** Returns the form after a press on the lock. Unlocking keeps both shown sides; locking keeps the width. */
export function toggleLock(form: ResizeForm, source: Dimensions | undefined): ResizeForm {
  if (!form.keepAspect) return { ...form, keepAspect: true, height: form.width ? undefined : form.height };
  const hasTypedSide = Boolean(form.width || form.height);
  return { ...form, keepAspect: false, ...(hasTypedSide && computeOutputDimensions(form, source)) };
}

export type SizeError = { file: InputFile } & (
  { reason: 'unknownSize' | 'tooManyPixels' } | { reason: 'sideOutOfRange'; dimensions: Dimensions }
);

/** Returns why the first file whose output would be out of range cannot be resized. */
export function findSizeError(form: ResizeForm, files: readonly InputFile[]): SizeError | undefined {
  for (const file of files) {
    const source = getDimensions(file);
    if (!source && form.quickSizeIndex !== undefined) return { file, reason: 'unknownSize' };
    const { width, height } = toResizeOptions(form, source);
    const dimensions = computeOutputDimensions(form, source);
    // DPI alone changes no pixel, so an image over the limits is still accepted.
    if (!dimensions || (width ?? height) === undefined) continue;
    if (Math.max(dimensions.width, dimensions.height) > SIDE_RANGE.max)
      return { file, reason: 'sideOutOfRange', dimensions };
    if (dimensions.width * dimensions.height > MAX_PIXEL_COUNT) return { file, reason: 'tooManyPixels' };
  }
  return undefined;
}

/** Returns what a field shows: its edited value, or else the value that the image would have. */
export function getShownValue(
  editedValue: number | null | undefined,
  derivedValue: number | undefined,
): number | undefined {
  return editedValue === null ? undefined : (editedValue ?? derivedValue);
}
