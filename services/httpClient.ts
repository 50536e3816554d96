import { create, type AxiosRequestConfig } from 'axios';

import { getAppConfig } from '@/config/appConfig';
import { ApiError, isConnectionError } from '@/types/errors';
import { createEventChannel } from '@/utils/async/eventChannel';
import { isJsonObject } from '@/utils/json';

import { createResponseError, createTransportError } from './httpErrors';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface RequestOptions extends AxiosRequestConfig {
  /** Replaces the current session's token. */
  token?: string | null;
  /** Decides whether a 2xx body came from the API. The default accepts a 204 or a JSON object. */
  isExpectedBody?: (body: unknown, contentType: string) => boolean;
}

/** Emits, after each request, whether the API answered it. */
export const reachabilityEvents = createEventChannel<boolean>();
/** Emits a session token that the API refused. */
export const refusedTokenEvents = createEventChannel<string>();

export const axiosClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  validateStatus: null,
});

let sessionToken: string | null = null;

export function setSessionToken(token: string | null): void {
  sessionToken = token;
}

function createHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** The address and headers of a GET whose body native code writes to a file. */
export function createDownloadRequest(url: string, params: object) {
  return {
    url: axiosClient.getUri({ baseURL: getAppConfig().apiUrl, url, params }),
    headers: createHeaders(sessionToken),
  };
}

function reportFailure(error: ApiError, token: string | null): ApiError {
  if (error.code !== 'cancelled') {
    reachabilityEvents.emit(!isConnectionError(error));
  }
  if (error.code === 'unauthenticated' && token) refusedTokenEvents.emit(token);
  return error;
}

/** Resolves to the response body, or rejects with an ApiError. */
export async function sendRequest<Body = void>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  url: string,
  { isExpectedBody, token = sessionToken, ...options }: RequestOptions = {}
): Promise<Body> {
  const isSessionRequest = token !== null && token === sessionToken;
  const response = await axiosClient
    .request<Body>({
      ...options,
      method,
      url,
      baseURL: getAppConfig().apiUrl,
      headers: createHeaders(token),
    })
    .catch((error: unknown) => {
      throw reportFailure(createTransportError(error), token);
    });

  // The caller would otherwise put one user's data into the next user's stores.
  if (isSessionRequest && sessionToken !== null && sessionToken !== token) {
    throw new ApiError({
      code: 'cancelled',
      message: `${url} answered after another session started`,
    });
  }

  const hasExpectedBody = isExpectedBody
    ? isExpectedBody(response.data, String(response.headers['content-type']))
    : response.status === 204 || isJsonObject(response.data);
  if (response.status >= 300 || !hasExpectedBody) {
    throw reportFailure(createResponseError(response), token);
  }
  reachabilityEvents.emit(true);
  return response.data;
}
