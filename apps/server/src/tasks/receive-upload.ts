import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { BYTES_PER_MB, MAX_VIDEO_BYTES } from '@pixmill/contract/limits';
import type { FastifyRequest } from 'fastify';

import { ApiError } from '../http/api-error';
import { inspectFile } from '../imaging/inspect-file';
import type { ServerContext } from '../server-context';
import { STREAM_CHUNK_BYTES } from '../storage/disk-storage';
import { tasks } from './schema';
import { getInputKey } from './task';

/** The largest limit of any format. `inspectFile` applies the lower limit for images. */
const MAX_FILE_BYTES = MAX_VIDEO_BYTES;
const MAX_BODY_BYTES = MAX_FILE_BYTES + BYTES_PER_MB;

const MULTIPART_OPTIONS = {
  limits: { fileSize: MAX_FILE_BYTES, fieldSize: 1024, parts: 10 },
  // By default a part without a file name is a text field, which would refuse `curl -F 'file=<photo.png'`.
  isPartAFile: (fieldName?: string, _contentType?: string, fileName?: string): boolean =>
    fieldName === 'file' || fileName !== undefined,
};

/** A failed system call, such as a write to a full disk, is the server's fault; a parser error is the client's. */
function isSystemError(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

/** Streams the request's only part to `filePath`. The client's file name and content type are never read. */
async function writeFilePart(request: FastifyRequest, filePath: string): Promise<void> {
  const contentLength = Number(request.headers['content-length']);
  if (contentLength > MAX_BODY_BYTES) {
    throw new ApiError(
      'FILE_TOO_LARGE',
      `Content-Length ${contentLength} exceeds the limit of ${MAX_FILE_BYTES} bytes`,
    );
  }

  let fileCount = 0;
  try {
    for await (const part of request.parts(MULTIPART_OPTIONS)) {
      if (part.type === 'field') continue;
      if (part.fieldname !== 'file' || ++fileCount > 1) {
        throw new ApiError('INVALID_REQUEST', 'the body must have exactly one file part, named "file"');
      }
      // Opened first: a stream that is still opening could create the file after the caller has deleted it.
      const file = await open(filePath, 'wx');
      await pipeline(part.file, file.createWriteStream({ highWaterMark: STREAM_CHUNK_BYTES }));
      if (part.file.truncated) throw new ApiError('FILE_TOO_LARGE', `the file exceeds ${MAX_FILE_BYTES} bytes`);
    }
  } catch (error) {
    // Discards the rest of the body: a client that is blocked while sending would never read the response.
    request.raw.unpipe().resume();
    if (error instanceof ApiError || isSystemError(error)) throw error;
    throw new ApiError('INVALID_REQUEST', 'the body is not complete multipart/form-data', { cause: error });
  }
  if (fileCount === 0) throw new ApiError('INVALID_REQUEST', 'the body has no file part named "file"');
}

/** Stores the uploaded file in a new draft task and returns its id. A refused or aborted upload leaves nothing. */
export async function receiveUpload(context: ServerContext, request: FastifyRequest): Promise<string> {
  const { database, storage, clock } = context;
  const { installId, user } = request.identity;
  const taskId = randomUUID();
  const key = getInputKey(taskId);
  const filePath = path.join(storage.temporaryDirectory, key);
  try {
    await writeFilePart(request, filePath);
    const input = await inspectFile(filePath);
    await storage.saveFile(key, filePath);
    await database.insert(tasks).values({ id: taskId, installId, userId: user?.userId, input, createdAt: clock() });
    return taskId;
  } catch (error) {
    // What cannot be deleted now is left to the sweep.
    await Promise.allSettled([rm(filePath, { force: true }), storage.deleteFiles([key])]);
    throw error;
  }
}
