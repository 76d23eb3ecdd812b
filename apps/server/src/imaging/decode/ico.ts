import { readFile } from 'node:fs/promises';

import { encodeIcoFile, readIcoEntries } from '../containers/ico';
import { PNG_SIGNATURE } from '../containers/png';
import { assertValidFile, runParser } from '../task-error';
import { decodeBitmap } from './bmp';
import type { ImageHeader } from './image-header';
import { readSharpHeader } from './sharp-formats';

/** Reads the largest image of an icon; of equally large ones, that with the most colours. */
export async function readIcoHeader(path: string): Promise<ImageHeader> {
  const data = await readFile(path);
  const [entry] = runParser('ICO directory', () => readIcoEntries(data)).sort(
    (first, second) =>
      second.width * second.height - first.width * first.height || second.bitsPerPixel - first.bitsPerPixel,
  );
  assertValidFile(entry, 'The ICO directory is empty');
  if (entry.data.subarray(0, PNG_SIGNATURE.length).equals(PNG_SIGNATURE)) return readSharpHeader(entry.data);
  const size = { width: entry.width, height: entry.height };
  return { ...size, frameCount: 1, load: (signal) => decodeBitmap(encodeIcoFile(entry), size, signal) };
}
