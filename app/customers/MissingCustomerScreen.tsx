import { MissingRecordScreen } from '@/components/layout';
import { useCustomerLookup } from '@/hooks/data/useRecordLookup';
import { useOpenTab } from '@/hooks/navigation/useOpenTab';

export function MissingCustomerScreen({ customerId }: { customerId: string }) {
  const lookup = useCustomerLookup(customerId);
  const openTab = useOpenTab();
  return (
    <MissingRecordScreen
      title="Customer"
      lookup={lookup}
      onOpenLog={() => openTab({ screen: 'Log', params: { customerId } })}
    />
  );
}
