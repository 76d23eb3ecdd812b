import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, expect, it } from 'vitest';

import { createTestServices, type TestServices } from '../../../../../test/app/create-test-services';
import { createExternalFile } from '../../../../../test/app/fake-picker-service';
import { getFixturePath } from '../../../../../test/fixtures/fixture-paths';
import { importShare } from './import-share';

const PHOTO = createExternalFile(getFixturePath('photo.jpg'));
const VIDEO = createExternalFile(getFixturePath('30fps.mp4'));
const OTHER_VIDEO = createExternalFile(getFixturePath('rotated.mp4'));
const MISSING_FILE = createExternalFile(getFixturePath('missing.jpg'));
const TEXT_FILE = { uri: import.meta.url, name: 'notes.jpg' };

let storageDirectory: string;
let services: TestServices;

beforeEach(async () => {
  storageDirectory = await mkdtemp(join(tmpdir(), 'pixmill-share-'));
  services = createTestServices('', storageDirectory);
});

afterEach(() => rm(storageDirectory, { recursive: true }));

it('keeps the usable image beside an unreadable and an unsupported file', async () => {
  expect(await importShare(services, [MISSING_FILE, PHOTO, TEXT_FILE])).toMatchObject({
    inputs: [{ name: 'photo.jpg', format: 'jpg' }],
    rejections: [
      { name: 'missing.jpg', reason: 'unreadable' },
      { name: 'notes.jpg', reason: 'unsupported' },
    ],
  });
});

it('keeps the first 20 of 21 images', async () => {
  const share = await importShare(services, [...Array(20).fill(PHOTO), { ...PHOTO, name: 'last.jpg' }]);

  expect(share.inputs).toHaveLength(20);
  expect(share.rejections).toEqual([{ name: 'last.jpg', reason: 'tooMany' }]);
});

it('keeps all 20 images of a mixed share that starts with a video', async () => {
  const share = await importShare(services, [VIDEO, ...Array(20).fill(PHOTO)]);

  expect(share.inputs.map(({ format }) => format)).toEqual(Array(20).fill('jpg'));
  expect(share.videoNotice).toBe('mixed');
});

it('keeps the first of two videos', async () => {
  expect(await importShare(services, [VIDEO, OTHER_VIDEO])).toMatchObject({
    inputs: [{ name: '30fps.mp4' }],
    videoNotice: 'extraVideos',
  });
});

it('stores only the files that it keeps', async () => {
  const { inputs } = await importShare(services, [VIDEO, PHOTO, TEXT_FILE]);

  expect(await services.files.getSize('inputs')).toBe(inputs[0]?.sizeBytes);
});

it('keeps a video whose only companion is an unreadable image', async () => {
  const share = await importShare(services, [MISSING_FILE, VIDEO]);

  expect(share.inputs).toMatchObject([{ name: '30fps.mp4' }]);
  expect(share.videoNotice).toBeUndefined();
});
