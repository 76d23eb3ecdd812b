import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { CreateBucketCommand, DeleteBucketCommand } from '@aws-sdk/client-s3';
import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { createDiskStorage } from './disk-storage';
import { createS3Client, createS3Storage } from './s3-storage';
import { MissingFileError, type Storage, type StoredFile } from './storage';

async function listFiles(storage: Storage): Promise<StoredFile[]> {
  const files = [];
  for await (const file of storage.listFiles()) files.push(file);
  return files;
}

/** Creates a bucket that is deleted after the test. */
async function createS3TestStorage(endpoint: string, storageDirectory: string): Promise<Storage> {
  const settings = {
    endpoint,
    region: 'us-east-1',
    bucket: `pixmill-test-${randomUUID()}`,
    accessKeyId: process.env.S3_TEST_ACCESS_KEY_ID ?? '',
    secretAccessKey: process.env.S3_TEST_SECRET_ACCESS_KEY ?? '',
    forcePathStyle: true,
  };
  const client = createS3Client(settings);
  await client.send(new CreateBucketCommand({ Bucket: settings.bucket }));
  const storage = await createS3Storage(settings, storageDirectory);
  onTestFinished(async () => {
    await storage.deleteFiles((await listFiles(storage)).map(({ key }) => key));
    await client.send(new DeleteBucketCommand({ Bucket: settings.bucket }));
  });
  return storage;
}

const targets = [{ name: 'disk', createStorage: createDiskStorage }];
const { S3_TEST_ENDPOINT } = process.env;
if (S3_TEST_ENDPOINT) {
  targets.push({ name: 'S3', createStorage: (directory) => createS3TestStorage(S3_TEST_ENDPOINT, directory) });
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

describe.each(targets)('$name storage', ({ createStorage }) => {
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
