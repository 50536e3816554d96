import { useStore } from 'zustand';

import { useAdapters } from '@/contexts/AdaptersContext';
import { useSession } from '@/hooks/auth/useSession';
import { useConnection } from '@/hooks/data/useConnection';
import { pushStore } from '@/stores/pushStore';
import {
  getPushStatus,
  needsLocalNotifications,
} from '@/utils/push/pushStatus';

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
