import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { type ApiClient, checkStatus, createApiClient } from '../support/api-client';
import { CONVERT_TO_JPG, createPng } from '../support/sample-images';
import { CONTRACT_TARGETS, type ContractTarget } from './targets';

const png = await createPng();
const INVALID_REQUEST = { status: 400, errorCode: 'INVALID_REQUEST' };
const NOT_FOUND = { status: 404, errorCode: 'NOT_FOUND' };

describe.each(CONTRACT_TARGETS)('$name', ({ start }) => {
  let target: ContractTarget;
  let client: ApiClient;

  beforeAll(async () => {
    target = await start();
  });
  beforeEach(() => {
    client = createApiClient(target.url);
  });
  afterAll(() => target.stop());

  describe('identity', () => {
    it('answers /health without an identity', async () => {
      expect((await fetch(`${target.url}/health`)).status).toBe(200);
    });

    it('gives a new install 30 units until the next UTC midnight', async () => {
      const quota = await client.getQuota();

      expect(quota).toMatchObject({ tier: 'anonymous', dailyLimit: 30, usedToday: 0, aiAvailable: true });
      expect(quota.resetsAt).toMatch(/T00:00:00\.000Z$/);
    });

    it('refuses a request without an install id', async () => {
      await expect(checkStatus(await fetch(`${target.url}/quota`), 200)).rejects.toMatchObject(INVALID_REQUEST);
    });

    it('refuses an install id that is not a UUID', async () => {
      await expect(createApiClient(target.url, { installId: 'phone' }).getQuota()).rejects.toMatchObject(
        INVALID_REQUEST,
      );
    });

    it('refuses an invalid token instead of treating the caller as anonymous', async () => {
      await expect(createApiClient(target.url, { token: 'expired' }).getQuota()).rejects.toMatchObject({
        status: 401,
        errorCode: 'UNAUTHORIZED',
      });
    });

    it('answers NOT_FOUND for an unknown route', async () => {
      await expect(checkStatus(await client.send('GET', '/photos'), 200)).rejects.toMatchObject(NOT_FOUND);
    });
  });

  describe('uploads', () => {
    it('creates a draft that costs no units', async () => {
      const taskId = await client.uploadFile(png);

      expect(await client.getTask(taskId, 2000)).toEqual({ state: 'draft', progress: 0 });
      expect((await client.getQuota()).usedToday).toBe(0);
    });

    it('accepts a file whose name is in another script and has the wrong extension', async () => {
      const taskId = await client.uploadFile(png, 'صورة 写真.HEIC');

      expect((await client.getTask(taskId)).state).toBe('draft');
    });

    it('refuses an empty file as CORRUPT_FILE', async () => {
      await expect(client.uploadFile(Buffer.alloc(0))).rejects.toMatchObject({
        status: 422,
        errorCode: 'CORRUPT_FILE',
      });
    });

    it('refuses a text file as UNSUPPORTED_FORMAT', async () => {
      await expect(client.uploadFile(Buffer.from('shopping list'), 'photo.jpg')).rejects.toMatchObject({
        status: 415,
        errorCode: 'UNSUPPORTED_FORMAT',
      });
    });

    it('refuses a file part with another name', async () => {
      const form = new FormData();
      form.set('photo', new Blob([new Uint8Array(png)]), 'photo.png');

      await expect(checkStatus(await client.send('POST', '/uploads', form), 201)).rejects.toMatchObject(
        INVALID_REQUEST,
      );
    });

    it('refuses a body that is not multipart', async () => {
      await expect(checkStatus(await client.send('POST', '/uploads', {}), 201)).rejects.toMatchObject(INVALID_REQUEST);
    });
  });

  describe('validation', () => {
    it.each([
      ['an unknown tool', { tool: 'sharpen', options: {} }],
      ['HEIC as the target format', { tool: 'convert', options: { format: 'heic' } }],
      ['quality 101', { tool: 'convert', options: { format: 'jpg', quality: 101 } }],
      ['a resize without size or DPI', { tool: 'resize', options: { keepAspect: true } }],
      ['a prompt of two characters', { tool: 'ai_edit', options: { prompt: 'hi' } }],
    ])('refuses %s and debits nothing', async (_description, request) => {
      const response = await client.send('POST', '/tasks', { taskId: await client.uploadFile(png), ...request });

      await expect(checkStatus(response, 202)).rejects.toMatchObject(INVALID_REQUEST);
      expect((await client.getQuota()).usedToday).toBe(0);
    });

    it('refuses a waitMs above 2000', async () => {
      await expect(client.getTask(await client.uploadFile(png), 2001)).rejects.toMatchObject(INVALID_REQUEST);
    });

    it('refuses an image as the input of video_gif', async () => {
      const options = { startMs: 0, endMs: 1000, fps: 10, loop: 0, maxWidth: 480 } as const;

      await expect(client.submitTask(png, { tool: 'video_gif', options })).rejects.toMatchObject({
        status: 415,
        errorCode: 'UNSUPPORTED_FORMAT',
      });
    });

    it('answers NOT_FOUND when a task without an upload is started', async () => {
      await expect(client.startTask(randomUUID(), CONVERT_TO_JPG)).rejects.toMatchObject(NOT_FOUND);
    });
  });

  describe('ownership', () => {
    it('hides a task and its output from another install', async () => {
      const taskId = await client.submitTask(png, CONVERT_TO_JPG);
      const status = await client.waitForTask(taskId);
      const otherClient = createApiClient(target.url);

      await expect(otherClient.getTask(taskId)).rejects.toMatchObject(NOT_FOUND);
      await expect(otherClient.downloadOutput(status)).rejects.toMatchObject(NOT_FOUND);
    });

    it("does not start another install's draft", async () => {
      const taskId = await client.uploadFile(png);

      await expect(createApiClient(target.url).startTask(taskId, CONVERT_TO_JPG)).rejects.toMatchObject(NOT_FOUND);
    });

    it("does not reuse another install's task id for text_to_image", async () => {
      const taskId = await client.uploadFile(png);
      const request = { tool: 'text_to_image', options: { prompt: 'a lighthouse', aspect: '1:1' } } as const;

      await expect(createApiClient(target.url).startTask(taskId, request)).rejects.toMatchObject(NOT_FOUND);
    });

    it('answers 204 but keeps the task when another install deletes it', async () => {
      const taskId = await client.uploadFile(png);

      await createApiClient(target.url).deleteTask(taskId);

      expect((await client.getTask(taskId)).state).toBe('draft');
    });
  });
});
