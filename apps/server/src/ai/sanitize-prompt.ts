/**
 * Replaces the characters that model servers read as syntax. stable-diffusion.cpp takes parameters from
 * `<sd_cpp_extra_args>` and `<lora:...>` tags, and LocalAI reads the text after `|` as a negative prompt.
 */
export function sanitizePrompt(prompt: string): string {
  return prompt
    .replace(/[<>|\p{Cc}]/gu, ' ')
    .replace(/ +/g, ' ')
    .trim();
}
