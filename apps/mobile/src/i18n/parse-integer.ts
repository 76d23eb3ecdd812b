/** The code point of zero in Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0xff10];

/** Whitespace and the directional marks that right-to-left keyboards and pasted text carry. */
const IGNORED_CHARACTERS = /[\s\u061C\u200E\u200F\u2066-\u2069]/g;

/** Plain digits, or groups of three (of two in Indian notation) that end with a group of three. */
const INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}([.,'’٬،，]\d{2,3})*[.,'’٬،，]\d{3})$/;

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/**
 * Returns the non-negative integer that a user typed, undefined for empty `text`, or NaN for anything else.
 * A separator counts only in a grouping position, so that "1.5" is NaN and never 15.
 */
export function parseInteger(text: string): number | undefined {
  const normalizedText = Array.from(text.replace(IGNORED_CHARACTERS, ''), convertToAsciiDigit).join('');
  if (normalizedText === '') return undefined;
  return INTEGER_PATTERN.test(normalizedText) ? Number(normalizedText.replace(/\D/g, '')) : Number.NaN;
}
