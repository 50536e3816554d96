import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useOpenLog } from '@/hooks/useOpenLog';
import { useCustomerLookup } from '@/hooks/useRecordLookup';

export function MissingCustomerScreen({ customerId }: { customerId: string }) {
  const lookup = useCustomerLookup(customerId);
  const openLog = useOpenLog({ customerId });
  return (
    <MissingRecordScreen title="Customer" lookup={lookup} onOpenLog={openLog} />
  );
}
