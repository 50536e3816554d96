import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useCustomerLookup } from '@/hooks/useRecordLookup';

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
