import { expect, it } from 'vitest';

import { encodeFileName, numberFileName } from './export-names';

it.each([
  ['scan.2024.pdf', 1, 'scan.2024.pdf'],
  ['scan.2024.pdf', 2, 'scan.2024 (2).pdf'],
  ['scan', 3, 'scan (3)'],
])('numbers %s with %i as %s', (name, number, expected) => {
  expect(numberFileName(name, number)).toBe(expected);
});

it('encodes every character that Android cannot parse in a file URI', () => {
  expect(encodeFileName("Tom's [1], é!.jpg")).toBe('Tom%27s%20%5B1%5D%2C%20%C3%A9%21.jpg');
});
