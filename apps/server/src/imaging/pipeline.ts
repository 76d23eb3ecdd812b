import { type ConvertFormat, FORMAT_CAPABILITIES } from '@pixmill/contract/formats';
import { DEFAULT_BACKGROUND_COLOR } from '@pixmill/contract/options';
import type { Dimensions } from '@pixmill/contract/resize';
import type { Sharp } from 'sharp';

import { assertOutputSize } from './limits';
import { openSharp } from './sharp-adapter';
import type { SourceImage } from './types';

/** The offset of the four-character data colour space in an ICC profile's header. */
const ICC_COLOR_SPACE_OFFSET = 16;

export interface PipelineOptions {
  /** The format whose capabilities the pixels are prepared for. The caller adds the encoder. */
  format: ConvertFormat;
  /** The displayed dimensions of the output; the source's by default. */
  size?: Dimensions;
  backgroundColor?: string;
  /** Converts to sRGB even if `format` can carry the source's ICC profile. */
  convertToSrgb?: boolean;
}

/** Returns the steps that every tool shares: decode, orient, resize, colour and flatten. */
export function createPipeline(source: SourceImage, options: PipelineOptions): Sharp {
  const { format, size = source, backgroundColor = DEFAULT_BACKGROUND_COLOR } = options;
  const frameCount = FORMAT_CAPABILITIES[format].animation ? source.frameCount : 1;
  assertOutputSize(format, size, frameCount);

  const pipeline = openSharp(source.input, { animated: frameCount > 1, autoOrient: source.orientation !== 1 });
  if (size.width !== source.width || size.height !== source.height)
    pipeline.resize(size.width, size.height, { fit: 'fill' });
  if (getOutputIccProfile(source, options)) pipeline.keepIccProfile();
  if (isFlattened(source, format)) {
    // libvips composites in the image's own colour space, which must be able to hold the background.
    if (source.isGrayscale) pipeline.pipelineColorspace('srgb');
    pipeline.flatten({ background: backgroundColor });
  }
  return pipeline.toColorspace(getOutputColorspace(source, format));
}

/** Returns the source's ICC profile if the output keeps it. Otherwise the pipeline converts the pixels to sRGB. */
export function getOutputIccProfile(source: SourceImage, options: PipelineOptions): Buffer | undefined {
  const { format, backgroundColor = DEFAULT_BACKGROUND_COLOR, convertToSrgb } = options;
  if (convertToSrgb || !FORMAT_CAPABILITIES[format].icc) return undefined;
  // `backgroundColor` is an sRGB value, and only white has the same value in every RGB profile.
  if (isFlattened(source, format) && backgroundColor.toLowerCase() !== DEFAULT_BACKGROUND_COLOR) return undefined;
  const colorSpace = source.iccProfile?.toString('latin1', ICC_COLOR_SPACE_OFFSET, ICC_COLOR_SPACE_OFFSET + 4);
  return colorSpace === 'RGB ' && !source.isGrayscale && !source.isCmyk ? source.iccProfile : undefined;
}

function isFlattened(source: SourceImage, format: ConvertFormat): boolean {
  return source.hasAlpha && !FORMAT_CAPABILITIES[format].alpha;
}

function getOutputColorspace(source: SourceImage, format: ConvertFormat): string {
  const isLossless = format === 'png' || format === 'tiff';
  const isGrayscale = source.isGrayscale && !source.hasAlpha && (isLossless || format === 'jpg');
  if (isLossless && source.bitDepth === 16 && !source.isCmyk) return isGrayscale ? 'grey16' : 'rgb16';
  return isGrayscale ? 'b-w' : 'srgb';
}
