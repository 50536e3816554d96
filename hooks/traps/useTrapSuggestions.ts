import { useSites } from '@/hooks/customers/useSites';
import { useTrapTypes } from '@/hooks/trapTypes/useTrapTypes';
import { getGroup } from '@/stores/selectors';
import { findNewestTrap, suggestLabel } from '@/utils/traps/trapLabels';
import { suggestSiteId } from '@/utils/traps/trapSetup';

import { useTrapsByCustomer } from './useTraps';

/** Returns a function that suggests a new trap's label, type and site from the customer's other traps. */
export function useTrapSuggestions() {
  const trapsByCustomer = useTrapsByCustomer();
  const { trapTypesById } = useTrapTypes();
  const { sites } = useSites();

  return function suggestFields(customerId: string) {
    const traps = getGroup(trapsByCustomer, customerId);
    const trapType = trapTypesById.get(findNewestTrap(traps)?.typeId ?? '');
    return {
      label: suggestLabel(traps),
      siteId: suggestSiteId(
        sites.filter(site => site.customerId === customerId),
        traps
      ),
      typeId: trapType && !trapType.archived ? trapType.id : '',
    };
  };
}
