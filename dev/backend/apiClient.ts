import type { Page } from '@/types/api';

export class ApiRequestError extends Error {
  constructor(
    readonly status: number,
    message: string
  ) {
    super(message);
  }
}

/** A JSON client for scripts and tests, independent of the app's own. */
export function createApiClient(baseUrl: string, bearerToken?: string) {
  async function sendRequest<Result>(
    method: string,
    path: string,
    body?: unknown
  ): Promise<Result> {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
      },
      body: JSON.stringify(body),
    }).catch(cause => {
      throw new Error(`Cannot reach the server at ${baseUrl}.`, { cause });
    });
    const text = await response.text();
    if (!response.ok) {
      throw new ApiRequestError(
        response.status,
        `${method} ${path} returned ${response.status}: ${text}`
      );
    }
    return text ? JSON.parse(text) : (undefined as Result);
  }

  const bindMethod =
    (method: string) =>
    <Result = unknown>(path: string, body?: unknown) =>
      sendRequest<Result>(method, path, body);

  /** The items of every page of a list. */
  async function listAll<Item>(path: string): Promise<Item[]> {
    const firstPagePath = `${path}${path.includes('?') ? '&' : '?'}limit=500`;
    let page = await sendRequest<Page<Item>>('GET', firstPagePath);
    const items = page.items;
    while (page.nextCursor) {
      const cursor = encodeURIComponent(page.nextCursor);
      page = await sendRequest('GET', `${firstPagePath}&cursor=${cursor}`);
      items.push(...page.items);
    }
    return items;
  }

  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
    listAll,
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
