import { isAxiosError, isCancel, type AxiosResponse } from 'axios';

import type { ErrorBody } from '@/types/api';
import { ApiError } from '@/types/errors';
import { isJsonObject } from '@/utils/json';

function isErrorBody(value: unknown): value is ErrorBody {
  return (
    isJsonObject(value) &&
    typeof value.code === 'string' &&
    typeof value.message === 'string'
  );
}

/** Retry-After is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: unknown): number | undefined {
  if (typeof header !== 'string') return undefined;
  const delayMs = /^\d+$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : undefined;
}

export function createResponseError(
  response: AxiosResponse<unknown>
): ApiError {
  const { status, data, config } = response;
  const retryAfterMs = parseRetryAfterMs(response.headers['retry-after']);
  if (status >= 400 && isErrorBody(data)) {
    return new ApiError({ ...data, status, retryAfterMs });
  }
  return new ApiError({
    code: 'unexpected_response',
    message: `${config.url} returned status ${status} with an unexpected body`,
    status,
    retryAfterMs,
  });
}

export function createTransportError(error: unknown): ApiError {
  const message = String(error);
  if (isCancel(error)) return new ApiError({ code: 'cancelled', message });
  const isTimeout = isAxiosError(error) && error.code === 'ETIMEDOUT';
  return new ApiError({ code: isTimeout ? 'timeout' : 'network', message });
}
