import { randomUUID } from 'node:crypto';

import { CreateBucketCommand, DeleteBucketCommand } from '@aws-sdk/client-s3';
import { createDiskStorage } from '@pixmill/server/storage/disk-storage';
import { createS3Client, createS3Storage } from '@pixmill/server/storage/s3-storage';
import type { Storage } from '@pixmill/server/storage/storage';
import { onTestFinished } from 'vitest';

const { S3_TEST_ENDPOINT = '', S3_TEST_ACCESS_KEY_ID = '', S3_TEST_SECRET_ACCESS_KEY = '' } = process.env;

/** Creates a bucket that is deleted after the current test. */
async function createS3TestStorage(storageDirectory: string): Promise<Storage> {
  const settings = {
    endpoint: S3_TEST_ENDPOINT,
    region: 'us-east-1',
    bucket: `pixmill-test-${randomUUID()}`,
    accessKeyId: S3_TEST_ACCESS_KEY_ID,
    secretAccessKey: S3_TEST_SECRET_ACCESS_KEY,
    forcePathStyle: true,
  };
  const client = createS3Client(settings);
  await client.send(new CreateBucketCommand({ Bucket: settings.bucket }));
  const storage = await createS3Storage(settings, storageDirectory);
  onTestFinished(async () => {
    for await (const { key } of storage.listFiles()) await storage.deleteFiles([key]);
    await client.send(new DeleteBucketCommand({ Bucket: settings.bucket }));
  });
  return storage;
}

/** S3 is included if `S3_TEST_ENDPOINT` names a server, as it does in CI. */
export const STORAGE_TARGETS = [
  { name: 'disk', createStorage: createDiskStorage },
  ...(S3_TEST_ENDPOINT ? [{ name: 'S3', createStorage: createS3TestStorage }] : []),
];
