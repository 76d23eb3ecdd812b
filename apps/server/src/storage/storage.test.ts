import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { STORAGE_TARGETS } from '../../../../test/support/storage-targets';
import { createDiskStorage } from './disk-storage';
import { MissingFileError, type Storage, type StoredFile } from './storage';

async function listFiles(storage: Storage): Promise<StoredFile[]> {
  const files = [];
  for await (const file of storage.listFiles()) files.push(file);
  return files;
}

let storageDirectory: string;

beforeEach(async () => {
  storageDirectory = await mkdtemp(path.join(tmpdir(), 'pixmill-storage-'));
});
afterEach(() => rm(storageDirectory, { recursive: true }));

async function saveContent(storage: Storage, key: string, content: Buffer | string): Promise<void> {
  const localPath = path.join(storage.temporaryDirectory, randomUUID());
  await writeFile(localPath, content);
  await storage.saveFile(key, localPath);
}

function getLocalPath(storage: Storage, key: string): Promise<string> {
  return storage.getLocalPath(key, storage.temporaryDirectory, new AbortController().signal);
}

describe.each(STORAGE_TARGETS)('$name storage', ({ createStorage }) => {
  let storage: Storage;

  beforeEach(async () => {
    storage = await createStorage(storageDirectory);
  });

  it('streams a saved file', async () => {
    await saveContent(storage, 'a.input', 'first');

    expect((await buffer(await storage.openReadStream('a.input'))).toString()).toBe('first');
  });

  it('provides a saved file at a local path', async () => {
    await saveContent(storage, 'a.input', 'first');

    expect(await readFile(await getLocalPath(storage, 'a.input'), 'utf8')).toBe('first');
  });

  it('keeps every byte of a file that needs a multipart upload', async () => {
    const content = randomBytes(11_000_000);
    await saveContent(storage, 'a.output', content);

    expect(content.equals(await buffer(await storage.openReadStream('a.output')))).toBe(true);
  });

  it('leaves no temporary file after saving', async () => {
    await saveContent(storage, 'a.input', 'first');

    expect(await readdir(storage.temporaryDirectory)).toEqual([]);
  });

  it('throws MissingFileError for an unknown key', async () => {
    await expect(storage.openReadStream('b.input')).rejects.toThrow(MissingFileError);
    await expect(getLocalPath(storage, 'b.input')).rejects.toThrow(MissingFileError);
  });

  it('deletes only the given keys and ignores unknown ones', async () => {
    await saveContent(storage, 'a.input', 'first');
    await saveContent(storage, 'b.input', 'second');

    await storage.deleteFiles(['a.input', 'c.input']);

    expect(await listFiles(storage)).toEqual([{ key: 'b.input', modifiedAt: expect.any(Date) as Date }]);
  });
});

it('saves and provides a file on disk without copying it', async () => {
  const storage = await createDiskStorage(storageDirectory);
  const localPath = path.join(storage.temporaryDirectory, 'upload');
  await writeFile(localPath, 'first');
  const { ino: inode } = await stat(localPath);

  await storage.saveFile('a.input', localPath);

  expect((await stat(await getLocalPath(storage, 'a.input'))).ino).toBe(inode);
});
