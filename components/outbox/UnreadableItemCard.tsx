import { AppText, Button, Notice } from '@/components/ui';

import { OutboxCard } from './OutboxCard';

interface UnreadableItemCardProps {
  text: string;
  onDiscard: () => void;
}

export function UnreadableItemCard({
  text,
  onDiscard,
}: UnreadableItemCardProps) {
  return (
    <OutboxCard
      icon="help-circle-outline"
      tone="danger"
      title="Unreadable item"
      subtitle="Kept as it was saved"
      footer={
        <Button
          variant="danger"
          label="Discard"
          accessibilityLabel="Discard: Unreadable item"
          onPress={onDiscard}
        />
      }
    >
      <Notice message="It is damaged, or was saved by a newer version of Trapward. Update the app, or copy what you need from the text below." />
      <AppText selectable variant="detail" color="textSecondary">
        {text}
      </AppText>
    </OutboxCard>
  );
}
