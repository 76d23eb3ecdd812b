import { expect, it } from 'vitest';

import { getOutputs, type JobItem } from './job';
import { assignOutputNames } from './output-name';

function nameOutputs(inputNames: string[]): string[] {
  const items = inputNames.map((name): JobItem => ({
    id: name,
    state: 'done',
    hasInputFile: false,
    input: { id: name, path: '', name, format: 'heic', sizeBytes: 1 },
    output: { path: '', name: '', format: 'png', mimeType: 'image/png', sizeBytes: 1, notices: [] },
  }));
  const job = assignOutputNames({
    id: 'job',
    tool: 'convert',
    options: { format: 'png' },
    state: 'completed',
    createdAt: 0,
    quotaUnits: 1,
    items,
  });
  return getOutputs(job).map(({ name }) => name);
}

it.each([
  ['IMG_4021.HEIC', 'IMG_4021.png'],
  ['写真 🌄.jpeg', '写真 🌄.png'],
  ['صورة العائلة.heic', 'صورة العائلة.png'],
  ['v1.2.final.jpg', 'v1.2.final.png'],
  ['Scan 2024.05.01', 'Scan 2024.05.01.png'],
  ['../notes/a:b.jpg', 'notes a b.png'],
  ['photo\u202egnp.jpg', 'photo gnp.png'],
  ['.heic', 'Pixmill.png'],
])('names the output of %s %s', (inputName, expectedName) => {
  expect(nameOutputs([inputName])).toEqual([expectedName]);
});

it('numbers duplicates in item order, ignoring case', () => {
  expect(nameOutputs(['Photo.heic', 'photo.jpg', 'PHOTO.png'])).toEqual([
    'Photo.png',
    'photo (2).png',
    'PHOTO (3).png',
  ]);
});

it('skips a number that another output already has', () => {
  expect(nameOutputs(['a.jpg', 'a (2).jpg', 'a.heic'])).toEqual(['a.png', 'a (2).png', 'a (3).png']);
});

it('treats composed and decomposed accents as the same name', () => {
  expect(nameOutputs(['caf\u00e9.jpg', 'cafe\u0301.jpg'])).toEqual(['café.png', 'café (2).png']);
});

it('shortens a long name to whole characters within the file system limit', () => {
  expect(nameOutputs([`${'🌄'.repeat(100)}.jpg`])).toEqual([`${'🌄'.repeat(57)}.png`]);
});
