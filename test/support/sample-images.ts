import sharp from 'sharp';

import type { ToolRequestInput } from './api-client';

export const CONVERT_TO_JPG = { tool: 'convert', options: { format: 'jpg' } } as const;

export function createPng(width = 32, height = 24): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: '#3060c0' } })
    .png()
    .toBuffer();
}

/** Returns a JPEG whose header is intact, so that it is accepted at upload and fails its task. */
export async function createTruncatedJpeg(): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const jpeg = await sharp({ create: { width: 128, height: 128, channels: 3, background: '#000000', noise } })
    .jpeg()
    .toBuffer();
  return jpeg.subarray(0, Math.floor(jpeg.length / 2));
}

export function createCombinedPdfRequest(order: string[]): ToolRequestInput {
  return { tool: 'pdf', options: { pageSize: 'a4', orientation: 'auto', marginMm: 10, combine: true, order } };
}
