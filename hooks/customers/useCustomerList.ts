import { useMemo } from 'react';

import { getLoadStatus } from '@/hooks/data/useResource';
import { useTraps, useTrapsByCustomer } from '@/hooks/traps/useTraps';
import { useTrapSearch } from '@/hooks/traps/useTrapSearch';
import { getGroup, selectSitesByCustomer } from '@/stores/selectors';
import type { Customer, Trap } from '@/types/api';
import { formatCount, joinParts } from '@/utils/formatText';
import { createSearchIndex } from '@/utils/search';
import { createTrapItems, type TrapItem } from '@/utils/traps/trapItems';

import { useCustomers } from './useCustomers';
import { useSites } from './useSites';

export type CustomerListItem =
  | { type: 'heading'; id: string; title: string }
  | {
      type: 'customer';
      id: string;
      customer: Customer;
      siteCount: number;
      traps: readonly Trap[];
    }
  | TrapItem;

function prependHeading(
  items: CustomerListItem[],
  noun: string
): CustomerListItem[] {
  if (items.length === 0) return [];
  const title = formatCount(items.length, noun);
  return [{ type: 'heading', id: noun, title }, ...items];
}

/** Every customer, or for a `query` the matching customers and then the matching traps. */
export function useCustomerList(query: string) {
  const { customers, customersById, ...customersLoad } = useCustomers();
  const { sites, refresh: refreshSites } = useSites();
  const { traps, ...trapsLoad } = useTraps();
  const trapsByCustomer = useTrapsByCustomer();
  const matchingTraps = useTrapSearch(traps, query);
  const sitesByCustomer = selectSitesByCustomer({ items: sites });

  const searchCustomers = useMemo(
    () =>
      createSearchIndex(customers, customer => [
        customer.name,
        customer.contactName,
        customer.addressText,
        customer.phone,
        customer.email,
        ...getGroup(sitesByCustomer, customer.id).map(site => site.name),
      ]),
    [customers, sitesByCustomer]
  );

  const items = useMemo(() => {
    const customerItems = searchCustomers(query).map(
      (customer): CustomerListItem => ({
        type: 'customer',
        id: customer.id,
        customer,
        siteCount: getGroup(sitesByCustomer, customer.id).length,
        traps: getGroup(trapsByCustomer, customer.id),
      })
    );
    if (query.trim() === '') return customerItems;

    const trapItems = createTrapItems(matchingTraps, trap =>
      joinParts([customersById.get(trap.customerId)?.name, trap.locationNote])
    );
    return [
      ...prependHeading(customerItems, 'customer'),
      ...prependHeading(trapItems, 'trap'),
    ];
  }, [
    customersById,
    matchingTraps,
    query,
    searchCustomers,
    sitesByCustomer,
    trapsByCustomer,
  ]);

  // Without the traps, every card would claim that its customer has none.
  const hasData =
    customersLoad.status === 'ready' && trapsLoad.status === 'ready';
  const error = customersLoad.error ?? trapsLoad.error;

  return {
    items,
    customerCount: customers.length,
    trapCount: traps.length,
    status: getLoadStatus(hasData, error),
    error,
    refresh: () =>
      Promise.all([
        customersLoad.refresh(),
        refreshSites(),
        trapsLoad.refresh(),
      ]),
  };
}
