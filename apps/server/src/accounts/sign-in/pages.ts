import { isRtlLanguage } from '@pixmill/contract/languages';

import { insertDuration } from '../messages';
import {
  ASSETS_PATH,
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  SEND_CODE_PATH,
  SIGN_IN_PATH,
  VERIFY_CODE_PATH,
} from './constants';
import { html, type Html } from './html';
import { LOGO } from './logo';
import type { PageContext } from './page-context';

/** `error` refers to the field, `warning` to the request as a whole. */
export interface Notice {
  kind: 'error' | 'warning' | 'success';
  text: string;
}

function renderDocument({ language, theme }: PageContext, title: string, intro: Html | string, form?: Html): string {
  return html`<!doctype html>
    <html
      lang="${language}"
      dir="${isRtlLanguage(language) ? 'rtl' : 'ltr'}"
      data-script="${new Intl.Locale(language).maximize().script}"
      data-theme="${theme ?? 'system'}"
    >
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        <link rel="stylesheet" href="${ASSETS_PATH}/inter/wght.css" />
        <link rel="stylesheet" href="${ASSETS_PATH}/page.css" />
        <script src="${ASSETS_PATH}/page.js" defer></script>
      </head>
      <body>
        <main>
          <div class="brand">${LOGO}Pixmill</div>
          <header>
            <h1>${title}</h1>
            <p>${intro}</p>
          </header>
          ${form}
        </main>
      </body>
    </html>`.markup;
}

function renderNotice(notice: Notice | undefined, defaultText: string): Html {
  if (!notice) return html`<p id="notice" class="hint">${defaultText}</p>`;
  const className = notice.kind === 'warning' ? 'banner' : `hint ${notice.kind}`;
  return html`<p id="notice" class="${className}" role="alert">${notice.text}</p>`;
}

export function renderEmailPage(context: PageContext, email = '', notice?: Notice): string {
  const { messages, oauthQuery } = context;
  // novalidate: the browser's own message would be in the system's language and would refuse stray spaces.
  const form = html`<form method="post" action="${SEND_CODE_PATH}?${oauthQuery}" novalidate>
    <label>
      <span>${messages.emailLabel}</span>
      <input
        name="email"
        type="email"
        value="${email}"
        dir="ltr"
        placeholder="name@example.com"
        autocomplete="email"
        autocapitalize="none"
        spellcheck="false"
        enterkeyhint="send"
        aria-describedby="notice"
        aria-invalid="${String(notice?.kind === 'error')}"
        required
        autofocus
      />
    </label>
    ${renderNotice(notice, messages.emailPrivacy)}
    <button class="primary">${messages.sendCode}</button>
  </form>`;
  return renderDocument(context, messages.emailTitle, messages.emailIntro, form);
}

export function renderCodePage(context: PageContext, email: string, notice?: Notice, code = ''): string {
  const { messages, language, oauthQuery } = context;
  const form = html`<form method="post" action="${VERIFY_CODE_PATH}?${oauthQuery}" novalidate>
    <input type="hidden" name="email" value="${email}" />
    <label>
      <span>${messages.codeLabel}</span>
      <input
        name="code"
        value="${code}"
        dir="ltr"
        placeholder="${'–'.repeat(CODE_LENGTH)}"
        inputmode="numeric"
        autocomplete="one-time-code"
        enterkeyhint="done"
        aria-describedby="notice"
        aria-invalid="${String(notice?.kind === 'error')}"
        required
        autofocus
      />
    </label>
    ${renderNotice(notice, insertDuration(messages.codeLifetime, language, CODE_LIFETIME_MINUTES))}
    <button class="primary">${messages.signIn}</button>
    <div class="links">
      <button formaction="${SEND_CODE_PATH}?${oauthQuery}" name="resend" value="true">${messages.resendCode}</button>
      <a href="${SIGN_IN_PATH}?${oauthQuery}">${messages.changeEmail}</a>
    </div>
  </form>`;
  const [textBefore, textAfter] = messages.codeIntro.split('{{email}}');
  return renderDocument(context, messages.codeTitle, html`${textBefore}<bdi>${email}</bdi>${textAfter}`, form);
}

/** Renders the offer of a new code, for a code that can no longer be used. */
export function renderResendPage(context: PageContext, email: string, reason: string): string {
  const { messages, oauthQuery } = context;
  const form = html`<form method="post" action="${SEND_CODE_PATH}?${oauthQuery}">
    <input type="hidden" name="email" value="${email}" />
    <p class="banner" role="alert">${reason}</p>
    <button class="primary" name="resend" value="true">${messages.resendCode}</button>
    <div class="links"><a href="${SIGN_IN_PATH}?${oauthQuery}">${messages.changeEmail}</a></div>
  </form>`;
  return renderDocument(context, messages.restartTitle, html`<bdi>${email}</bdi>`, form);
}

export function renderRestartPage(context: PageContext): string {
  return renderDocument(context, context.messages.restartTitle, context.messages.restartIntro);
}
