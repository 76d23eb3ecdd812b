import { computeResizedDimensions } from '@pixmill/contract/resize';

import { encodeIcoFile } from '../containers/ico';
import { createPipeline } from '../pipeline';
import { renderPipeline } from '../sharp-adapter';
import type { SourceImage } from '../types';
import type { EncoderOptions } from './encoder';

/** Fits the image onto a transparent square and stores it as the icon's one PNG entry. */
export async function encodeIco(
  source: SourceImage,
  { format, size }: EncoderOptions,
  signal: AbortSignal,
): Promise<Buffer> {
  const fitted = computeResizedDimensions(source, { ...size, keepAspect: true });
  const left = Math.floor((size.width - fitted.width) / 2);
  const top = Math.floor((size.height - fitted.height) / 2);
  const pipeline = createPipeline(source, { format, size: fitted })
    .extend({
      left,
      top,
      right: size.width - fitted.width - left,
      bottom: size.height - fitted.height - top,
      background: 'transparent',
    })
    .ensureAlpha();
  const { data } = await renderPipeline(pipeline.png({ adaptiveFiltering: true }), signal);
  return encodeIcoFile({ ...size, bitsPerPixel: 32, data });
}
