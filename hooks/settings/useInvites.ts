import { useRecords } from '@/hooks/data/useResource';
import { invitesStore } from '@/stores/resourceStores';

export function useInvites() {
  const { items, status, error, refresh } = useRecords(invitesStore);
  return { invites: items, status, error, refresh };
}
