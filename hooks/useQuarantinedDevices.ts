import { useRecords } from '@/hooks/useResource';
import { quarantinedDevicesStore } from '@/stores/resourceStores';

export function useQuarantinedDevices() {
  const { items, status, error, refresh } = useRecords(quarantinedDevicesStore);
  return { quarantinedDevices: items, status, error, refresh };
}
