import { ActionSheet } from '@/components/modals';
import { useCustomerNavigation } from '@/hooks/useCustomerNavigation';
import type { Customer } from '@/types/api';

interface CustomerMenuProps {
  customer: Customer;
  onClose: () => void;
}

export function CustomerMenu({ customer, onClose }: CustomerMenuProps) {
  const links = useCustomerNavigation(customer.id);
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
