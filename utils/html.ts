/** Markup that is safe to embed. Only this module creates it. */
class SafeHtml {
  constructor(readonly markup: string) {}
}

export type Html = SafeHtml;
export type HtmlValue =
  Html | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof SafeHtml) return value.markup;
  if (typeof value === 'string' || typeof value === 'number') {
    return String(value).replace(
      /[&<>"']/g,
      character => `&#${character.charCodeAt(0)};`
    );
  }
  return value ? value.map(renderValue).join('') : '';
}

/** A template tag that escapes every value other than its own results. */
export function markup(
  strings: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return new SafeHtml(
    strings.map((part, index) => part + renderValue(values[index])).join('')
  );
}

/** A quoted CSS string. Entities are not decoded inside a style element. */
export function createCssString(text: string): Html {
  const escapedText = text.replace(
    /[^a-z0-9]/giu,
    character => `\\${character.codePointAt(0)?.toString(16)} `
  );
  return new SafeHtml(`"${escapedText}"`);
}
