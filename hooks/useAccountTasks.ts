import { usePasswordOffer } from '@/hooks/usePasswordOffer';
import { usePushAlerts } from '@/hooks/usePushAlerts';
import { usePushPermissionPrompt } from '@/hooks/usePushPermissionPrompt';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { useTimeZoneSync } from '@/hooks/useTimeZoneSync';

/** The account's background work. Mount it once, inside the signed-in navigator. */
export function useAccountTasks(): void {
  usePushRegistration();
  usePushPermissionPrompt();
  usePushAlerts();
  useTimeZoneSync();
  usePasswordOffer();
}
