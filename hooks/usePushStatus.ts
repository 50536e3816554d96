import { useStore } from 'zustand';

import { useAdapters } from '@/contexts/AdaptersContext';
import { useConnection } from '@/hooks/useConnection';
import { useSession } from '@/hooks/useSession';
import { pushStore } from '@/stores/pushStore';
import { getPushStatus, needsLocalNotifications } from '@/utils/pushStatus';

export function usePushStatus() {
  const { pushSender } = useAdapters();
  const profile = useSession();
  const state = useStore(pushStore);
  const { isOnline } = useConnection();
  const status = getPushStatus(profile, state);

  async function requestPermission(): Promise<void> {
    pushStore.setState({ permission: await pushSender.requestPermission() });
  }

  return {
    // An offline start cannot register, but the server keeps the earlier token.
    status: status === 'unregistered' && !isOnline ? 'checking' : status,
    permission: state.permission,
    usesLocalNotifications: needsLocalNotifications(profile, state),
    requestPermission,
    openSystemSettings: pushSender.openSystemSettings,
  };
}
