import type { ErrorBody, ErrorCode, FieldError } from './api';

/** `unexpected_response` is an answer that is not the API's, such as a captive portal's page. */
export type TransportErrorCode = 'network' | 'timeout' | 'unexpected_response';
export type ApiErrorCode = ErrorCode | TransportErrorCode | 'cancelled';

interface ApiErrorDetails extends Omit<ErrorBody, 'code'> {
  code: ApiErrorCode;
  status?: number;
  retryAfterMs?: number;
}

const CONNECTION_ERROR_CODES: readonly ApiErrorCode[] = [
  'network',
  'timeout',
  'unexpected_response',
  'unavailable',
];

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly status?: number;
  readonly retryAfterMs?: number;
  readonly fieldErrors: Record<string, FieldError>;
  readonly confirmedByName?: string;
  readonly conflictingTrapId?: string;

  constructor(details: ApiErrorDetails) {
    super(details.message);
    this.code = details.code;
    this.status = details.status;
    this.retryAfterMs = details.retryAfterMs;
    this.fieldErrors = details.fieldErrors ?? {};
    this.confirmedByName = details.confirmedByName ?? undefined;
    this.conflictingTrapId = details.conflictingTrapId ?? undefined;
  }
}

export class StorageError extends Error {
  override readonly name = 'StorageError';
}

export function hasErrorCode(
  error: unknown,
  code: ApiErrorCode
): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isConnectionError(error: unknown): boolean {
  return (
    error instanceof ApiError && CONNECTION_ERROR_CODES.includes(error.code)
  );
}
