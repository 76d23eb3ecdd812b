import escapeHtml from 'escape-html';

/** Markup that needs no further escaping. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | string | number | false | undefined;

function renderValue(value: HtmlValue): string {
  if (value === false || value === undefined) return '';
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every value except nested `Html`, and omits `false` and `undefined`. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(renderValue)) };
}
