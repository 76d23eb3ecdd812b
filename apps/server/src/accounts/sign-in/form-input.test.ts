import { describe, expect, it } from 'vitest';

import { parseCode, parseEmail } from './form-input';

describe('parseEmail', () => {
  it.each([
    'Ada@Example.COM',
    '  ada@example.com\u00A0',
    'ada @example. com',
    '\u200Fada@example.com',
    'ａｄａ＠example.com',
  ])('reads %j as ada@example.com', (text) => expect(parseEmail(text)).toBe('ada@example.com'));

  it.each(['', 'ada', 'ada@example', 'a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses %j',
    (text) => expect(parseEmail(text)).toBeUndefined(),
  );

  it('refuses an address of more than 254 characters', () => {
    expect(parseEmail(`${'a'.repeat(243)}@example.com`)).toBeUndefined();
  });
});

describe('parseCode', () => {
  it.each(['012 789', '012-789', '٠١٢٧٨٩', '۰۱۲۷۸۹', '০১২৭৮৯', '०१२७८९', '๐๑๒๗๘๙', '０１２７８９'])(
    'reads %j as 012789',
    (text) => expect(parseCode(text)).toBe('012789'),
  );

  it.each(['', '12345', '1234567'])('refuses %j', (text) => expect(parseCode(text)).toBeUndefined());
});
