import type { Job, JobItem } from './job';

const FALLBACK_STEM = 'Pixmill';
/** File systems allow 255 bytes; the rest is for a number and an extension. */
const MAX_STEM_BYTES = 230;
const MAX_PROMPT_STEM_BYTES = 60;
/** Control characters, bidirectional overrides (which can disguise an extension), and what FAT or Windows refuses. */
const UNSAFE_CHARACTERS = /[\p{Cc}\u202a-\u202e\u2066-\u2069/\\:*?"<>|]+/gu;

function truncateToBytes(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  let truncatedText = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += encoder.encode(character).length;
    if (byteCount > maxBytes) break;
    truncatedText += character;
  }
  return truncatedText;
}

function sanitizeStem(text: string, maxBytes: number): string {
  const stem = truncateToBytes(text.normalize('NFC').replace(UNSAFE_CHARACTERS, ' '), maxBytes);
  // A leading dot would hide the file.
  return stem.replace(/^[\s.]+|[\s.]+$/g, '') || FALLBACK_STEM;
}

function getStem(job: Job, item: JobItem): string {
  if (job.tool === 'text_to_image') return sanitizeStem(job.options.prompt, MAX_PROMPT_STEM_BYTES);
  // Only a known shape of extension is removed, so that "Scan 2024.05.01" keeps its date.
  return sanitizeStem(item.input?.name.replace(/\.[a-z][a-z0-9]{1,4}$/i, '') ?? '', MAX_STEM_BYTES);
}

/**
 * Names each output after its input, with the output's extension. Duplicates, ignoring case, are numbered in item
 * order, so the names do not depend on which download ended first.
 */
export function assignOutputNames(job: Job): Job {
  const usedNames = new Set<string>();
  const items = job.items.map((item) => {
    const { output } = item;
    if (!output) return item;
    const stem = getStem(job, item);
    let name = `${stem}.${output.format}`;
    for (let number = 2; usedNames.has(name.toLowerCase()); number += 1) name = `${stem} (${number}).${output.format}`;
    usedNames.add(name.toLowerCase());
    return name === output.name ? item : { ...item, output: { ...output, name } };
  });
  return { ...job, items };
}
