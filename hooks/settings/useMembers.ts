import { useRecords } from '@/hooks/data/useResource';
import { membersStore } from '@/stores/resourceStores';

export function useMembers() {
  const { items, status, error, refresh } = useRecords(membersStore);
  return { members: items, status, error, refresh };
}
