import { useTrapTypes } from '@/hooks/useTrapTypes';
import { useTrapsByCustomer } from '@/hooks/useTraps';
import { getGroup } from '@/stores/selectors';
import { findNewestTrap, suggestLabel } from '@/utils/trapLabels';

/** Returns a function that suggests a new trap's label and type from the customer's newest trap. */
export function useTrapSuggestions() {
  const trapsByCustomer = useTrapsByCustomer();
  const { trapTypesById } = useTrapTypes();

  return function suggestFields(customerId: string) {
    const traps = getGroup(trapsByCustomer, customerId);
    const trapType = trapTypesById.get(findNewestTrap(traps)?.typeId ?? '');
    return {
      label: suggestLabel(traps),
      typeId: trapType && !trapType.archived ? trapType.id : '',
    };
  };
}
