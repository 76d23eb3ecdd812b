import type { Dimensions } from '@pixmill/contract/resize';

/** Returns the dimensions of `file`, or undefined if its header does not state them. */
export function getDimensions(file: Partial<Dimensions> | undefined): Dimensions | undefined {
  return file?.width && file.height ? { width: file.width, height: file.height } : undefined;
}
