import { Button, useAnnouncement } from '@/components/ui';
import { useConfirmAll } from '@/hooks/alerts/useConfirmAlerts';
import type { Notification } from '@/types/api';
import { formatCount } from '@/utils/formatText';

interface ConfirmAllButtonProps {
  notifications: readonly Notification[];
}

export function ConfirmAllButton({ notifications }: ConfirmAllButtonProps) {
  const { armedCount, pressConfirmAll } = useConfirmAll(notifications);
  const prompt =
    armedCount > 0
      ? `Tap again to confirm ${formatCount(armedCount, 'alert')}`
      : undefined;
  useAnnouncement(prompt);

  return (
    <Button
      variant={prompt ? 'primary' : 'text'}
      icon={prompt ? undefined : 'checkmark-done'}
      label={prompt ? 'Tap again' : 'Confirm all'}
      accessibilityLabel={prompt}
      onPress={pressConfirmAll}
    />
  );
}
