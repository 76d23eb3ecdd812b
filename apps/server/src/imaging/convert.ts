import type { ConvertOptions } from '@pixmill/contract/options';
import type { TaskOutput } from '@pixmill/contract/tasks';

import { encodeImage } from './encode/encode-image';
import { openImage } from './open-image';
import { writeOutput } from './output';
import type { OperationContext } from './types';

export async function convertImage(
  inputPath: string,
  options: ConvertOptions,
  context: OperationContext,
): Promise<TaskOutput> {
  const source = await openImage(inputPath, context.signal);
  return writeOutput(await encodeImage(source, options, context.signal), context);
}
