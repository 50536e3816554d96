export const CODE_LENGTH = 6;

const COMPLETE_CODE_PATTERN =
  /(?:^|\D)(\d{3})[\s.\u2010-\u2015-]*(\d{3})(?!\d)/;

/** Finds a complete code in pasted text, which may be a whole sentence of the mail. */
export function findCode(text: string): string | undefined {
  return COMPLETE_CODE_PATTERN.exec(text.normalize('NFKC'))?.slice(1).join('');
}

/** Returns the digits of the field's text, which may be an incomplete code. */
export function extractCode(text: string): string {
  return (
    findCode(text) ??
    text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH)
  );
}
