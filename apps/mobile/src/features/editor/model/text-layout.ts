import type { Dimensions } from '@pixmill/contract/resize';

/** In em. Leaves room for the tall glyphs of Arabic, Indic scripts and Thai. */
export const TEXT_LINE_HEIGHT = 1.4;

const MEAN_CHARACTER_WIDTH = 0.6;
const FULL_WIDTH_CHARACTER = /[\u2e80-\ud7af\uf900-\ufaff\uff00-\uff60\u{1f000}-\u{3ffff}]/u;
/** A unit that is never split: one ideograph or kana with its punctuation, or one word, with the spaces after it. */
const WRAP_UNIT = /(?:[\u3041-\u9fff][\u3001\u3002\u300d\u30fc\uff01\uff09\uff0c\uff1f]*|[^ \u3041-\u9fff]+) *| +/gu;

const RTL_LETTER = /[\u05d0-\u05f2\u0620-\u064a\u066e-\u06d3\u0750-\u07b1\ufb1d-\ufdfb\ufe70-\ufefc]/u;

function estimateLineWidth(line: string): number {
  return Array.from(line).reduce(
    (width, character) => width + (FULL_WIDTH_CHARACTER.test(character) ? 1 : MEAN_CHARACTER_WIDTH),
    0,
  );
}

function wrapParagraph(paragraph: string, wrapWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const unit of paragraph.match(WRAP_UNIT) ?? []) {
    if (line.trim() !== '' && estimateLineWidth(line + unit.trimEnd()) > wrapWidth) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += unit;
  }
  return [...lines, line.trimEnd()];
}

/** Gives each of `lines` the direction of their paragraph, which its first letter decides. */
function isolateLines(lines: string[]): string[] {
  const paragraph = lines.join(' ');
  if (!RTL_LETTER.test(paragraph)) return lines;
  const isolate = RTL_LETTER.test(/\p{L}/u.exec(paragraph)?.[0] ?? '') ? '\u2067' : '\u2066';
  return lines.map((line) => `${isolate}${line}\u2069`);
}

/**
 * Returns the lines of each paragraph, of about `wrapWidth` em at most. The text engine's own line breaks depend on
 * the font size in px, so they would differ between the screen and the export.
 */
function wrapParagraphs(text: string, wrapWidth: number): string[][] {
  return text.split(/\r?\n/).map((paragraph) => wrapParagraph(paragraph, wrapWidth));
}

/** Returns the lines to draw. */
export function wrapText(text: string, wrapWidth: number): string[] {
  return wrapParagraphs(text, wrapWidth).flatMap(isolateLines);
}

/** Returns the approximate dimensions in em of `text` after `wrapText`. */
export function estimateTextDimensions(text: string, wrapWidth: number): Dimensions {
  const lines = wrapParagraphs(text, wrapWidth).flat();
  return { width: Math.max(1, ...lines.map(estimateLineWidth)), height: lines.length * TEXT_LINE_HEIGHT };
}
