import { Button } from '@/components/ui';
import { useSendNow } from '@/hooks/outbox/useOutbox';

export function SendNowButton() {
  const { sendNow, isSending } = useSendNow();
  return (
    <Button
      label="Send now"
      icon="cloud-upload-outline"
      isLoading={isSending}
      onPress={sendNow}
    />
  );
}
