import escapeHtml from 'escape-html';

/** Markup that is safe to send as it is. */
export interface Html {
  markup: string;
}

type HtmlValue = string | number | Html | Html[] | undefined;

function toMarkup(value: HtmlValue = ''): string {
  if (Array.isArray(value)) {
    return value.map(toMarkup).join('');
  }
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every value except the result of another `html` template. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(toMarkup)) };
}
