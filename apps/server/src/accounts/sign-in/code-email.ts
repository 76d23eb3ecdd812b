import { isRtlLanguage } from '@pixmill/contract/languages';

import type { Email } from '../mailer';
import { insertDuration } from '../messages';
import { CODE_LIFETIME_MINUTES } from './constants';
import { html } from './html';
import type { PageContext } from './page-context';
import { DARK_PALETTE as dark, LIGHT_PALETTE as light } from './palette';

// Some mail clients drop <style>, so the light look is inline and only the dark one depends on it.
const DARK_STYLE = `<style>@media (prefers-color-scheme: dark) {
  .page { background: ${dark.background} !important; color: ${dark.text} !important; }
  .card { background: ${dark.surface} !important; }
  .code { background: ${dark.fill} !important; }
  .brand { color: ${dark.accent} !important; }
  .hint { color: ${dark.textSecondary} !important; }
}</style>`;

const STYLES = {
  page: `margin:0;padding:32px 16px;background:${light.background};color:${light.text};font:16px/1.4 Inter,system-ui,Helvetica,Arial,sans-serif`,
  card: `box-sizing:border-box;max-width:440px;margin:0 auto;padding:24px;border-radius:24px;background:${light.surface}`,
  brand: `margin:0;color:${light.accent};font-size:17px;font-weight:600`,
  title: 'margin:16px 0;font-size:22px;font-weight:600',
  code: `margin:0;padding:16px;border-radius:16px;background:${light.fill};font-size:32px;font-weight:600;letter-spacing:6px;text-align:center`,
  hint: `margin:16px 0 0;color:${light.textSecondary};font-size:14px`,
};

/** Returns the email that delivers `code`. It has no link and loads no remote content. */
export function createCodeEmail({ language, messages }: PageContext, to: string, code: string): Email {
  const subject = messages.mailSubject.replace('{{code}}', code);
  const lifetime = insertDuration(messages.codeLifetime, language, CODE_LIFETIME_MINUTES);
  const document = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${subject}</title>
        ${{ markup: DARK_STYLE }}
      </head>
      <body class="page" style="${STYLES.page}">
        <div class="card" dir="${isRtlLanguage(language) ? 'rtl' : 'ltr'}" style="${STYLES.card}">
          <p class="brand" style="${STYLES.brand}">Pixmill</p>
          <h1 style="${STYLES.title}">${messages.mailTitle}</h1>
          <p class="code" dir="ltr" style="${STYLES.code}">${code}</p>
          <p>${lifetime}</p>
          <p class="hint" style="${STYLES.hint}">${messages.mailIgnore}</p>
        </div>
      </body>
    </html>`;
  return {
    to,
    subject,
    text: [messages.mailTitle, code, lifetime, messages.mailIgnore].join('\n\n'),
    html: document.markup,
  };
}
