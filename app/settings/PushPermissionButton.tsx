import { Button } from '@/components/ui';
import { usePushStatus } from '@/hooks/push/usePushStatus';

/** Shows the system's prompt or, once that is no longer possible, its settings. */
export function PushPermissionButton() {
  const { permission, requestPermission, openSystemSettings } = usePushStatus();
  return permission === 'denied' ? (
    <Button
      label="Open phone settings"
      variant="outline"
      icon="open-outline"
      onPress={openSystemSettings}
    />
  ) : (
    <Button
      label="Allow notifications"
      variant="outline"
      icon="notifications-outline"
      onPress={requestPermission}
    />
  );
}
