/** The first run of digits and separators, which leaves out "ext. 12". */
const PHONE_NUMBER_PATTERN = /\+?\s?[\d(][\d\s()./–-]{2,}/;

/** Null when `phone` holds nothing that can be dialled. */
export function createPhoneUrl(phone: string): string | null {
  const number = phone.match(PHONE_NUMBER_PATTERN)?.[0] ?? '';
  // In "+44 (0)117", the 0 is dialled only without the country code.
  const dialled = number
    .replace(/(\d[\s-]*)\(0\)/, '$1')
    .replace(/[^\d+]/g, '');
  return /\d{3}/.test(dialled) ? `tel:${dialled}` : null;
}

export function createEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
