import { useStore } from 'zustand';

import { useAdapters } from '@/contexts/AdaptersContext';
import { useSession } from '@/hooks/useSession';
import { pushStore } from '@/stores/pushStore';
import { getPushStatus, needsLocalNotifications } from '@/utils/pushStatus';

export function usePushStatus() {
  const { pushSender } = useAdapters();
  const profile = useSession();
  const state = useStore(pushStore);

  async function requestPermission(): Promise<void> {
    pushStore.setState({ permission: await pushSender.requestPermission() });
  }

  return {
    status: getPushStatus(profile, state),
    permission: state.permission,
    usesLocalNotifications: needsLocalNotifications(profile, state),
    requestPermission,
    openSystemSettings: pushSender.openSystemSettings,
  };
}
