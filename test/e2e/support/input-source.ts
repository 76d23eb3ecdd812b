import { readFile } from 'node:fs/promises';
import path from 'node:path';

export interface NamedBuffer {
  name: string;
  buffer: Buffer;
}

/** A file path, or bytes with a file name. */
export type InputSource = string | NamedBuffer;

/** A file in the form that crosses between Node and the page. */
export interface EncodedFile {
  name: string;
  base64: string;
}

export async function readInputSource(source: InputSource): Promise<NamedBuffer> {
  return typeof source === 'string' ? { name: path.basename(source), buffer: await readFile(source) } : source;
}

export async function encodeInputSources(sources: InputSource[]): Promise<EncodedFile[]> {
  const files = await Promise.all(sources.map(readInputSource));
  return files.map(({ name, buffer }) => ({ name, base64: buffer.toString('base64') }));
}
