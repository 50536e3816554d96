import { useRecords } from '@/hooks/data/useResource';
import { quarantinedDevicesStore } from '@/stores/resourceStores';

export function useQuarantinedDevices() {
  const { items, status, error, refresh } = useRecords(quarantinedDevicesStore);
  return { quarantinedDevices: items, status, error, refresh };
}
