/** Returns `name` for `copyNumber` 1, and otherwise `name` with that number before its extension. */
export function numberFileName(name: string, copyNumber: number): string {
  return copyNumber === 1 ? name : name.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`);
}

/**
 * Percent-encodes `name` more strictly than expo-file-system does. Android's URI parser throws on brackets, and its
 * MIME type lookup fails on any punctuation other than `_.-()`.
 */
export function encodeFileName(name: string): string {
  return encodeURIComponent(name).replace(/[!'*~]/g, (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`);
}
