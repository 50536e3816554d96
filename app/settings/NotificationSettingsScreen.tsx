import { Screen, ScrollContent, StackHeader } from '@/components/layout';
import { Button } from '@/components/ui';
import { useTestAlert } from '@/hooks/push/useTestAlert';
import { useProfile } from '@/hooks/settings/useProfile';

import { DeliveryCoverageNotice } from './DeliveryCoverageNotice';
import { EmailAlertSettings } from './EmailAlertSettings';
import { PushSettings } from './PushSettings';
import { SignalTimeoutSettings } from './SignalTimeoutSettings';

export function NotificationSettingsScreen() {
  const { user, saveUser } = useProfile();
  const { sendTest, isSending } = useTestAlert();
  return (
    <Screen
      header={
        <StackHeader title="Notifications" subtitle="How alerts reach you" />
      }
    >
      <ScrollContent>
        <DeliveryCoverageNotice />
        <PushSettings />
        <EmailAlertSettings recipient={user} onSave={saveUser} />
        <Button
          label="Send a test alert"
          variant="secondary"
          icon="paper-plane-outline"
          isLoading={isSending}
          onPress={sendTest}
        />
        <SignalTimeoutSettings />
      </ScrollContent>
    </Screen>
  );
}
