import type { FieldError } from '@/types/api';
import { ApiError, StorageError, type ApiErrorCode } from '@/types/errors';

import { formatNumber } from './formatText';
import { formatDuration } from './formatTime';

const FALLBACK_TEXT = 'Something went wrong. Try again.';
const STORAGE_TEXT =
  'Could not save on this phone. Free up some storage space and try again.';

const ERROR_TEXTS: Record<ApiErrorCode, string> = {
  network: 'No connection to the server. Check your signal and try again.',
  timeout: 'The server took too long to answer. Try again.',
  unexpected_response:
    'The server could not be reached. If this Wi-Fi has a sign-in page, open it first.',
  cancelled: 'Cancelled.',
  unauthenticated: 'Your session has ended. Sign in again.',
  invalid_credentials: 'The e-mail address or password is not right.',
  invalid_code: 'That code is wrong or has expired.',
  owner_only: 'Only the account owner can do this.',
  not_found: 'This no longer exists. It may have been deleted.',
  method_not_allowed: 'Update the app to do this.',
  too_large: 'This is too large to send.',
  invalid: 'Some details were not accepted. Check them and try again.',
  throttled: 'Too many attempts. Wait a while and try again.',
  unavailable: 'The server is unavailable right now. Try again shortly.',
  internal: 'The server had a problem. Try again shortly.',
  email_taken: 'This e-mail address already has an account.',
  invite_pending: 'This e-mail address already has an open invite.',
  invite_expired: 'This invite has expired. Ask the owner for a new one.',
  invite_revoked: 'This invite was withdrawn. Ask the owner for a new one.',
  already_member: 'This person is already on your team.',
  owner_has_members: 'Hand over ownership or remove your team first.',
  label_taken: 'This customer already has a trap with this label.',
  name_taken: 'This name is already in use.',
  hardware_id_taken: 'Another trap already has this hardware ID.',
  customer_has_traps: 'Delete or move this customer’s traps first.',
  already_confirmed: 'This alert is already confirmed.',
  already_voided: 'This visit is already void.',
};

/** Words any thrown value for users. */
export function describeError(error: unknown): string {
  if (error instanceof StorageError) return STORAGE_TEXT;
  if (!(error instanceof ApiError)) return FALLBACK_TEXT;
  if (error.code === 'throttled' && error.retryAfterMs) {
    const minutes = Math.ceil(error.retryAfterMs / 60_000);
    return `Too many attempts. Try again in ${formatDuration(minutes)}.`;
  }
  // A newer server may send a code that this build does not know.
  return ERROR_TEXTS[error.code] ?? FALLBACK_TEXT;
}

function describeRange({ min, max }: FieldError): string {
  if (min != null && max != null) {
    return `Enter a value from ${formatNumber(min)} to ${formatNumber(max)}.`;
  }
  if (min != null) return `Enter ${formatNumber(min)} or more.`;
  if (max != null) return `Enter ${formatNumber(max)} or less.`;
  return 'This value is out of range.';
}

/** Words a server field error for display under its field. */
export function describeFieldError(error: FieldError): string {
  switch (error.code) {
    case 'required':
      return 'Fill in this field.';
    case 'too_short':
      return error.min == null
        ? 'This is too short.'
        : `Use at least ${formatNumber(error.min)} characters.`;
    case 'too_long':
      return error.max == null
        ? 'This is too long.'
        : `Use at most ${formatNumber(error.max)} characters.`;
    case 'out_of_range':
      return describeRange(error);
    case 'taken':
      return 'This is already in use.';
    case 'not_found':
      return 'This no longer exists. Choose another.';
    case 'in_future':
      return 'This time is in the future.';
    case 'duplicate':
      return 'This is listed twice.';
    case 'incorrect':
      return 'This is not correct.';
    default:
      return 'This is not valid.';
  }
}
