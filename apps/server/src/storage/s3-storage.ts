import { createReadStream, createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import {
  DeleteObjectCommand,
  GetObjectCommand,
  ListObjectsV2Command,
  NoSuchKey,
  paginateListObjectsV2,
  S3Client,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';

import { createStartupError } from '../startup-error';
import { createPrivateDirectory, STREAM_CHUNK_BYTES } from './disk-storage';
import { MissingFileError, type Storage } from './storage';

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
  forcePathStyle: boolean;
}

/** The sweep deletes every old object that it lists, so it must not see other objects of the bucket. */
const KEY_PREFIX = 'pixmill/';

/** The endpoint and credentials are explicit, so that the SDK never consults its default provider chain. */
export function createS3Client({
  endpoint,
  region,
  accessKeyId,
  secretAccessKey,
  forcePathStyle,
}: S3Settings): S3Client {
  return new S3Client({
    endpoint,
    region,
    forcePathStyle,
    credentials: { accessKeyId, secretAccessKey },
    // Not every S3-compatible server implements the trailing checksums that the SDK sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // A download holds a socket for as long as the phone takes; the SDK's limit of 50 would queue the others.
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 60_000,
      httpAgent: { maxSockets: Number.POSITIVE_INFINITY },
      httpsAgent: { maxSockets: Number.POSITIVE_INFINITY },
    },
  });
}

/** `storageDirectory` holds only temporary files. */
export async function createS3Storage(settings: S3Settings, storageDirectory: string): Promise<Storage> {
  const client = createS3Client(settings);
  const listing = { Bucket: settings.bucket, Prefix: KEY_PREFIX };
  await client.send(new ListObjectsV2Command({ ...listing, MaxKeys: 1 })).catch((error: unknown) => {
    throw createStartupError(`Cannot list the bucket ${settings.bucket}`, error, 'Check the S3_* variables');
  });

  const getLocation = (key: string): { Bucket: string; Key: string } => ({
    Bucket: settings.bucket,
    Key: KEY_PREFIX + key,
  });

  async function openReadStream(key: string): Promise<Readable> {
    try {
      const { Body: body } = await client.send(new GetObjectCommand(getLocation(key)));
      if (!(body instanceof Readable)) throw new Error(`S3 returned no body stream for key ${key}`);
      return body;
    } catch (error) {
      throw error instanceof NoSuchKey ? new MissingFileError(key) : error;
    }
  }

  return {
    temporaryDirectory: await createPrivateDirectory(storageDirectory, 'temporary'),
    openReadStream,
    async saveFile(key, localPath) {
      const body = createReadStream(localPath, { highWaterMark: STREAM_CHUNK_BYTES });
      try {
        await new Upload({ client, params: { ...getLocation(key), Body: body } }).done();
      } finally {
        body.destroy();
      }
      await rm(localPath);
    },
    async getLocalPath(key, directory, signal) {
      const localPath = path.join(directory, key);
      await pipeline(await openReadStream(key), createWriteStream(localPath), { signal });
      return localPath;
    },
    async deleteFiles(keys) {
      await Promise.all(keys.map((key) => client.send(new DeleteObjectCommand(getLocation(key)))));
    },
    async *listFiles() {
      for await (const page of paginateListObjectsV2({ client }, { ...listing })) {
        for (const { Key: objectKey, LastModified: modifiedAt } of page.Contents ?? []) {
          if (objectKey && modifiedAt) yield { key: objectKey.slice(KEY_PREFIX.length), modifiedAt };
        }
      }
    },
  };
}
