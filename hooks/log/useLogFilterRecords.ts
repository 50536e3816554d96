import { useCallback, useMemo } from 'react';

import { useCustomers } from '@/hooks/customers/useCustomers';
import { useSites } from '@/hooks/customers/useSites';
import { useServerQuery } from '@/hooks/data/useServerQuery';
import { useTraps } from '@/hooks/traps/useTraps';
import { listCustomers } from '@/services/customers.service';
import { listSites } from '@/services/sites.service';
import { listTraps } from '@/services/traps.service';
import type { Customer, Site, Trap } from '@/types/api';
import type { LogSelection, RecordFilterName } from '@/utils/log/logSelection';
import { sortNaturally } from '@/utils/naturalOrder';

type FilterRecord = Customer | Site | Trap;

const listByFilter = {
  customer: listCustomers,
  site: listSites,
  trap: listTraps,
};

function getLabel(record: FilterRecord): string {
  return 'label' in record ? record.label : record.name;
}

function isInScope(record: FilterRecord, { customer, site }: LogSelection) {
  if (!('customerId' in record)) return true;
  if (customer && record.customerId !== customer.id) return false;
  return !site || !('siteId' in record) || record.siteId === site.id;
}

/** The records that a log filter offers: the cached ones, then the deleted ones. */
export function useLogFilterRecords(
  name: RecordFilterName,
  selection: LogSelection
) {
  const { customers, customersById } = useCustomers();
  const { sites } = useSites();
  const { traps } = useTraps();
  const currentRecords = { customer: customers, site: sites, trap: traps }[
    name
  ];
  const { data: deletedRecords, status } = useServerQuery<FilterRecord[]>(
    useCallback(() => listByFilter[name]({ deleted: true }), [name])
  );

  const records = useMemo(
    () =>
      [...currentRecords, ...sortNaturally(deletedRecords ?? [], getLabel)]
        .filter(record => isInScope(record, selection))
        .map(record => ({
          id: record.id,
          label: getLabel(record),
          customerName:
            'customerId' in record && !selection.customer
              ? customersById.get(record.customerId)?.name
              : undefined,
          locationNote: 'locationNote' in record ? record.locationNote : null,
          isDeleted: record.deleted,
        })),
    [currentRecords, deletedRecords, selection, customersById]
  );
  return { records, isLoading: status === 'loading' };
}
