export const CODE_LENGTH = 6;

const COMPLETE_CODE_PATTERN =
  /(?:^|\D)(\d{3})[\s.\u2010-\u2015-]*(\d{3})(?!\d)/;

/** Returns the digits of a typed or pasted code. Pasted text may be a whole sentence of the mail. */
export function extractCode(input: string): string {
  const text = input.normalize('NFKC');
  const match = COMPLETE_CODE_PATTERN.exec(text);
  if (match) return `${match[1]}${match[2]}`;
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
