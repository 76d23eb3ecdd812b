import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { type ApiClient, createApiClient } from '../support/api-client';
import { CONVERT_TO_JPG, createCombinedPdfRequest, createPng } from '../support/sample-images';
import { CONTRACT_TARGETS, type ContractTarget } from './targets';

const png = await createPng();
const NOT_FOUND = { status: 404, errorCode: 'NOT_FOUND' };
const TASK_CONFLICT = { status: 409, errorCode: 'TASK_CONFLICT' };
const DRAW_LIGHTHOUSE = { tool: 'text_to_image', options: { prompt: 'a lighthouse', aspect: '1:1' } } as const;

describe.each(CONTRACT_TARGETS)('$name', ({ start }) => {
  let target: ContractTarget;
  let client: ApiClient;

  const getUsedUnits = async (): Promise<number> => (await client.getQuota()).usedToday;
  const uploadPages = (): Promise<[string, string, string]> =>
    Promise.all([client.uploadFile(png), client.uploadFile(png), client.uploadFile(png)]);

  beforeAll(async () => {
    target = await start();
  });
  beforeEach(() => {
    client = createApiClient(target.url);
  });
  afterAll(() => target.stop());

  describe('a conversion', () => {
    it('is debited when it starts', async () => {
      const taskId = await client.uploadFile(png);

      expect(await client.startTask(taskId, CONVERT_TO_JPG)).toMatchObject({ taskId, quota: { usedToday: 1 } });
    });

    it('ends with an output whose type and length match its description', async () => {
      const taskId = await client.submitTask(png, CONVERT_TO_JPG);
      const status = await client.waitForTask(taskId);
      const response = await client.send('GET', status.outputUrl ?? '');

      expect(status).toMatchObject({ state: 'done', progress: 1, output: { format: 'jpg', mimeType: 'image/jpeg' } });
      expect(response.headers.get('content-type')).toBe('image/jpeg');
      expect(Number(response.headers.get('content-length'))).toBe(status.output?.sizeBytes);
      expect((await response.arrayBuffer()).byteLength).toBe(status.output?.sizeBytes);
    });

    it('can be downloaded twice', async () => {
      const status = await client.waitForTask(await client.submitTask(png, CONVERT_TO_JPG));

      expect(await client.downloadOutput(status)).toEqual(await client.downloadOutput(status));
    });

    it('is debited once when its start is repeated, at once or after it is done', async () => {
      const taskId = await client.uploadFile(png);

      await Promise.all([client.startTask(taskId, CONVERT_TO_JPG), client.startTask(taskId, CONVERT_TO_JPG)]);
      await client.waitForTask(taskId);

      expect((await client.startTask(taskId, CONVERT_TO_JPG)).quota.usedToday).toBe(1);
    });

    it('conflicts with a second start that has other options', async () => {
      const taskId = await client.submitTask(png, CONVERT_TO_JPG);

      await expect(client.startTask(taskId, { tool: 'convert', options: { format: 'webp' } })).rejects.toMatchObject(
        TASK_CONFLICT,
      );
    });

    it('is refunded when it fails', async () => {
      const taskId = await client.submitTask(await target.prepareCorruptFile(0), CONVERT_TO_JPG);

      expect(await client.waitForTask(taskId)).toMatchObject({ state: 'failed', errorCode: 'CORRUPT_FILE' });
      expect(await getUsedUnits()).toBe(0);
    });

    it('is debited again when it is restarted after a failure', async () => {
      const taskId = await client.submitTask(await target.prepareCorruptFile(0), CONVERT_TO_JPG);
      await client.waitForTask(taskId);

      expect((await client.startTask(taskId, CONVERT_TO_JPG)).quota.usedToday).toBe(1);
    });
  });

  describe('deleting a task', () => {
    it('removes it and its output for good', async () => {
      const taskId = await client.submitTask(png, CONVERT_TO_JPG);
      const status = await client.waitForTask(taskId);

      await client.deleteTask(taskId);

      await expect(client.getTask(taskId)).rejects.toMatchObject(NOT_FOUND);
      await expect(client.downloadOutput(status)).rejects.toMatchObject(NOT_FOUND);
      await expect(client.startTask(taskId, CONVERT_TO_JPG)).rejects.toMatchObject(NOT_FOUND);
    });

    it('refunds it if its output was never requested', async () => {
      const taskId = await client.submitTask(png, CONVERT_TO_JPG);
      await client.waitForTask(taskId);

      await client.deleteTask(taskId);

      expect(await getUsedUnits()).toBe(0);
    });

    it('keeps the debit once its output was requested', async () => {
      const taskId = await client.submitTask(png, CONVERT_TO_JPG);
      await client.downloadOutput(await client.waitForTask(taskId));

      await client.deleteTask(taskId);

      expect(await getUsedUnits()).toBe(1);
    });

    it('answers 204 if there is no such task', async () => {
      expect((await client.send('DELETE', `/tasks/${randomUUID()}`)).status).toBe(204);
    });
  });

  describe('a combined PDF', () => {
    it('costs one unit per page and has one output', async () => {
      const order = await uploadPages();

      expect((await client.startTask(order[0], createCombinedPdfRequest(order))).quota.usedToday).toBe(3);
      expect((await client.waitForTask(order[0])).output).toMatchObject({ format: 'pdf', mimeType: 'application/pdf' });
    });

    it('is refused unless taskId is its first page', async () => {
      const order = await uploadPages();

      await expect(client.startTask(order[1], createCombinedPdfRequest(order))).rejects.toMatchObject({
        status: 400,
        errorCode: 'INVALID_REQUEST',
      });
    });

    it("cannot include another install's upload", async () => {
      const taskId = await client.uploadFile(png);
      const order = [taskId, await createApiClient(target.url).uploadFile(png)];

      await expect(client.startTask(taskId, createCombinedPdfRequest(order))).rejects.toMatchObject(NOT_FOUND);
    });

    it('cannot include an upload whose own task has started', async () => {
      const order = await uploadPages();
      await client.startTask(order[2], CONVERT_TO_JPG);

      await expect(client.startTask(order[0], createCombinedPdfRequest(order))).rejects.toMatchObject(TASK_CONFLICT);
    });

    it('names the page that cannot be read and succeeds without it', async () => {
      const [firstTaskId, lastTaskId] = await uploadPages();
      const corruptTaskId = await client.uploadFile(await target.prepareCorruptFile(1));
      await client.startTask(firstTaskId, createCombinedPdfRequest([firstTaskId, corruptTaskId, lastTaskId]));

      expect(await client.waitForTask(firstTaskId)).toMatchObject({ state: 'failed', failedTaskId: corruptTaskId });

      await client.startTask(firstTaskId, createCombinedPdfRequest([firstTaskId, lastTaskId]));

      expect(await client.waitForTask(firstTaskId)).toSatisfy(
        ({ state, failedTaskId }) => state === 'done' && !failedTaskId,
      );
      expect(await getUsedUnits()).toBe(2);
    });

    it('is deleted together with its pages', async () => {
      const order = await uploadPages();
      await client.startTask(order[0], createCombinedPdfRequest(order));

      await client.deleteTask(order[0]);

      await expect(client.getTask(order[2])).rejects.toMatchObject(NOT_FOUND);
      expect(await getUsedUnits()).toBe(0);
    });
  });

  describe('text to image', () => {
    it('costs 5 units and needs no upload', async () => {
      const taskId = randomUUID();

      expect((await client.startTask(taskId, DRAW_LIGHTHOUSE)).quota.usedToday).toBe(5);
      expect((await client.waitForTask(taskId)).state).toBe('done');
    });

    it('fails with CONTENT_REFUSED at no charge if the prompt is refused', async () => {
      const taskId = randomUUID();
      await client.startTask(taskId, { tool: 'text_to_image', options: { prompt: 'a [refuse] sign', aspect: '1:1' } });

      expect(await client.waitForTask(taskId)).toMatchObject({ state: 'failed', errorCode: 'CONTENT_REFUSED' });
      expect(await getUsedUnits()).toBe(0);
    });

    it('is not revived by a start that arrives after its deletion', async () => {
      const taskId = randomUUID();
      await client.startTask(taskId, DRAW_LIGHTHOUSE);
      await client.deleteTask(taskId);

      await expect(client.startTask(taskId, DRAW_LIGHTHOUSE)).rejects.toMatchObject(NOT_FOUND);
    });
  });

  describe('with 2 units left', () => {
    it('refuses a task of 3 units with QUOTA and keeps its upload usable', async () => {
      for (const pageCount of [20, 8]) {
        const order = await Promise.all(Array.from({ length: pageCount }, () => client.uploadFile(png)));
        await client.startTask(order[0] ?? '', createCombinedPdfRequest(order));
      }
      const order = await uploadPages();

      await expect(client.startTask(order[0], createCombinedPdfRequest(order))).rejects.toMatchObject({
        status: 402,
        errorCode: 'QUOTA',
      });
      expect((await client.startTask(order[1], CONVERT_TO_JPG)).quota.usedToday).toBe(29);
    });
  });
});
