import { useRecords } from '@/hooks/data/useResource';
import { gatewayStore } from '@/stores/resourceStores';

export function useGatewayStatus() {
  const { items, status, error, refresh } = useRecords(gatewayStore);
  return { gateway: items[0], status, error, refresh };
}
