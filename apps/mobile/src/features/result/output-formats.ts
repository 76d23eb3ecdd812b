import type { OutputFormat } from '@pixmill/contract/formats';

/** The formats that the photo libraries of both iOS and Android hold and show. */
const PHOTO_LIBRARY_FORMATS: OutputFormat[] = ['jpg', 'png', 'gif', 'webp', 'avif'];
const UNDRAWABLE_FORMATS: OutputFormat[] = ['tiff', 'eps', 'pdf'];
const EDITABLE_FORMATS: OutputFormat[] = [...PHOTO_LIBRARY_FORMATS, 'bmp'];

interface HasFormat {
  format: OutputFormat;
}

export function canSaveToPhotos({ format }: HasFormat): boolean {
  return PHOTO_LIBRARY_FORMATS.includes(format);
}

export function canDraw({ format }: HasFormat): boolean {
  return !UNDRAWABLE_FORMATS.includes(format);
}

export function canEdit({ format }: HasFormat): boolean {
  return EDITABLE_FORMATS.includes(format);
}
