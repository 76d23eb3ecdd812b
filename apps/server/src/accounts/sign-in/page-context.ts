import { type Language, matchLanguage } from '@pixmill/contract/languages';
import type { FastifyRequest } from 'fastify';

import { loadMessages, type Messages } from '../messages';

export interface PageContext {
  /** The authorization request as better-auth signed it. Every page passes it on in its URL. */
  oauthQuery: string;
  language: Language;
  messages: Messages;
  /** The app's theme. If it is absent the page follows the system. */
  theme?: 'light' | 'dark';
}

export async function getPageContext({ url, headers }: FastifyRequest): Promise<PageContext> {
  const params = new URLSearchParams(/\?(.*)/.exec(url)?.[1]);
  const appTags = params.get('ui_locales')?.split(' ') ?? [];
  const browserTags = headers['accept-language']?.split(',').map((range) => range.replace(/;.*/, '')) ?? [];
  const language = matchLanguage([...appTags, ...browserTags]);
  const theme = params.get('theme');
  return {
    oauthQuery: params.toString(),
    language,
    messages: await loadMessages(language),
    theme: theme === 'light' || theme === 'dark' ? theme : undefined,
  };
}
