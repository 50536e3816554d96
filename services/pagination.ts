import { MAX_PAGE_SIZE } from '@/config/limits';
import type { Page } from '@/types/api';
import { isJsonObject } from '@/utils/json';

import { sendRequest } from './httpClient';

export interface PageQuery {
  cursor?: string;
  limit?: number;
}

export interface ListQuery {
  ids?: readonly string[];
  customerId?: string;
  status?: 'open' | 'all';
  /** Lists only deleted rows. */
  deleted?: boolean;
}

export function fetchPage<Item>(
  url: string,
  params: object,
  signal?: AbortSignal
): Promise<Page<Item>> {
  return sendRequest('GET', url, {
    params,
    signal,
    isExpectedBody: body => isJsonObject(body) && Array.isArray(body.items),
  });
}

export async function fetchAllPages<Item>(
  url: string,
  query?: ListQuery
): Promise<Item[]> {
  const params = { ...query, ids: query?.ids?.join(','), limit: MAX_PAGE_SIZE };
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await fetchPage(url, { ...params, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
