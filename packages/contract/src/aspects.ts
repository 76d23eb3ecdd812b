import type { TextToImageOptions } from './options';
import type { Dimensions } from './resize';

export type Aspect = TextToImageOptions['aspect'];

export const ASPECT_SHAPES: Record<Aspect, Dimensions> = {
  '1:1': { width: 1, height: 1 },
  '4:3': { width: 4, height: 3 },
  '3:4': { width: 3, height: 4 },
  '16:9': { width: 16, height: 9 },
  '9:16': { width: 9, height: 16 },
};
