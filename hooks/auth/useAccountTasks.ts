import { usePushAlerts } from '@/hooks/push/usePushAlerts';
import { usePushPermissionPrompt } from '@/hooks/push/usePushPermissionPrompt';
import { usePushRegistration } from '@/hooks/push/usePushRegistration';

import { usePasswordOffer } from './usePasswordOffer';
import { useTimeZoneSync } from './useTimeZoneSync';

/** The account's background work. Mount it once, inside the signed-in navigator. */
export function useAccountTasks(): void {
  usePushRegistration();
  usePushPermissionPrompt();
  usePushAlerts();
  useTimeZoneSync();
  usePasswordOffer();
}
