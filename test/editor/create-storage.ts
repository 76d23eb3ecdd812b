import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { onTestFinished } from 'vitest';

import { type InputFile, inputFileSchema } from '@/features/picker/input-file';

import { createTestServices, type TestServices } from '../app/create-test-services';
import { getFixturePath } from '../fixtures/fixture-paths';

/** Returns services on a directory that is deleted after the test, with the fixture `name` as a picked input. */
export async function createStorageWithInput(
  name: Parameters<typeof getFixturePath>[0],
): Promise<{ services: TestServices; input: InputFile }> {
  const storageDirectory = await mkdtemp(join(tmpdir(), 'pixmill-editor-'));
  onTestFinished(() => rm(storageDirectory, { recursive: true, force: true }));
  const services = createTestServices('http://127.0.0.1:9', storageDirectory);
  const path = `inputs/${name}`;
  await services.files.importFile(pathToFileURL(getFixturePath(name)).href, path);
  const input = inputFileSchema.parse({ id: 'input', path, name, format: extname(name).slice(1), sizeBytes: 1 });
  return { services, input };
}
