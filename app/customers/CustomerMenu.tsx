import { ActionSheet } from '@/components/modals';
import { useCustomerNavigation } from '@/hooks/customers/useCustomerNavigation';
import { useTrapSetup } from '@/hooks/traps/useTrapSetup';
import type { Customer } from '@/types/api';
import { formatCount } from '@/utils/formatText';

interface CustomerMenuProps {
  customer: Customer;
  onClose: () => void;
}

export function CustomerMenu({ customer, onClose }: CustomerMenuProps) {
  const links = useCustomerNavigation(customer.id);
  const { manualTraps, enterHardwareIds } = useTrapSetup(customer.id);
  const hardwareIdAction = {
    label: 'Enter hardware IDs',
    description: `${formatCount(manualTraps.length, 'trap')} without one`,
    icon: 'hardware-chip-outline',
    onPress: enterHardwareIds,
  } as const;

  return (
    <ActionSheet
      title={customer.name}
      onClose={onClose}
      actions={[
        {
          label: 'Add a trap',
          icon: 'add',
          onPress: links.openTrapForm,
        },
        {
          label: 'Add several traps',
          description: 'A numbered series of one type',
          icon: 'layers-outline',
          onPress: links.openTrapBatchForm,
        },
        ...(manualTraps.length > 0 ? [hardwareIdAction] : []),
        {
          label: 'Add a site',
          description: 'For a customer with several addresses',
          icon: 'business-outline',
          onPress: links.openSiteForm,
        },
        {
          label: 'Edit customer',
          icon: 'create-outline',
          onPress: links.openCustomerForm,
        },
      ]}
    />
  );
}
