import escapeHtml from 'escape-html';

/** Markup that `html` inserts unescaped. */
export class Html {
  constructor(readonly source: string) {}
}

type Value = Html | string | number | false | null | undefined | Value[];

function toSource(value: Value): string {
  if (Array.isArray(value)) return value.map(toSource).join('');
  if (value instanceof Html) return value.source;
  return typeof value === 'string' || typeof value === 'number' ? escapeHtml(String(value)) : '';
}

/** A template tag that escapes every value except an `Html`, and omits `false` and `null`. */
export function html(strings: TemplateStringsArray, ...values: Value[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(toSource)));
}
