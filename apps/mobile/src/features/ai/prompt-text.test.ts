import { aiEditOptionsSchema } from '@pixmill/contract/options';
import { describe, expect, it } from 'vitest';

import { applyExample, countPromptCharacters } from './prompt-text';

describe('countPromptCharacters', () => {
  it.each([
    ['  ab  ', 2, false],
    ['🐈🐈', 2, false],
    ['猫と犬', 3, true],
    ['🐈'.repeat(1000), 1000, true],
    ['a'.repeat(1001), 1001, false],
  ])('agrees with the contract on case %#', (prompt, length, isAccepted) => {
    expect([countPromptCharacters(prompt), aiEditOptionsSchema.safeParse({ prompt }).success]).toEqual([
      length,
      isAccepted,
    ]);
  });
});

describe('applyExample', () => {
  it.each([
    ['fills an empty prompt', ' ', 'Add snow'],
    ['replaces another example', 'Make it night', 'Add snow'],
    ['is appended to typed text', 'Remove the car ', 'Remove the car\nAdd snow'],
    ['is not appended twice', 'Remove the car\nAdd snow', 'Remove the car\nAdd snow'],
  ])('%s', (_name, prompt, expected) => {
    expect(applyExample(prompt, 'Add snow', ['Make it night', 'Add snow'])).toBe(expected);
  });
});
