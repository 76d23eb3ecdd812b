import { z } from 'zod';

import { CODE_LENGTH } from './constants';

const MAX_EMAIL_LENGTH = 254;
/** Whitespace, and the invisible direction marks that text pasted from a right-to-left message carries. */
const IGNORED_CHARACTERS = /[\s\p{Cf}]/gu;
/** The code points of zero in the Arabic-Indic, Persian, Devanagari, Bengali and Thai scripts. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

const emailSchema = z.email().max(MAX_EMAIL_LENGTH);

/** The fields of every form of the sign-in page, as the user typed them. */
export const formSchema = z.object({
  email: z.string().default(''),
  code: z.string().default(''),
  resend: z.literal('true').optional(),
});

/** Returns the canonical address, or undefined if `text` is not one address. NFKC converts full-width characters. */
export function parseEmail(text: string): string | undefined {
  return emailSchema.safeParse(text.normalize('NFKC').replace(IGNORED_CHARACTERS, '').toLowerCase()).data;
}

function convertDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
  return zero === undefined ? digit : String(codePoint - zero);
}

/** Returns the digits of `text` in ASCII, or undefined if their count is not `CODE_LENGTH`. */
export function parseCode(text: string): string | undefined {
  const digits = text.normalize('NFKC').match(/\p{Nd}/gu) ?? [];
  return digits.length === CODE_LENGTH ? digits.map(convertDigit).join('') : undefined;
}
