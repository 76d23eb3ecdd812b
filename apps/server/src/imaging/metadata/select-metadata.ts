import type { ImageMetadata, SourceImage } from '../types';

export interface MetadataOptions {
  keepLocation?: boolean;
  /** Replaces the source's DPI. */
  dpi?: number;
}

/** Returns the metadata that an output of `source` carries. */
export function selectMetadata({ metadata }: SourceImage, { keepLocation, dpi }: MetadataOptions): ImageMetadata {
  return { ...metadata, dpi: dpi ?? metadata.dpi, location: keepLocation ? metadata.location : undefined };
}
