/** Returns the length that the contract's prompt schema checks. */
export function countPromptCharacters(prompt: string): number {
  return [...prompt.trim()].length;
}

/** Returns the prompt after `example` is chosen. It replaces another example, but is appended to the user's own text. */
export function applyExample(prompt: string, example: string, examples: readonly string[]): string {
  const text = prompt.trim();
  if (text === '' || examples.includes(text)) return example;
  return text.includes(example) ? prompt : `${text}\n${example}`;
}
