import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, Icon, Touchable } from '@/components/ui';
import { spacing } from '@/theme';

interface CustomerNotesProps {
  notes: string;
}

const COLLAPSED_LINE_COUNT = 3;

/** Long notes are cut short until tapped, so that they do not bury the traps. */
export function CustomerNotes({ notes }: CustomerNotesProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card isPadded={false}>
      <Touchable
        accessibilityLabel={`Notes, ${notes}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.content}
      >
        <Icon name="document-text-outline" size={18} color="textTertiary" />
        <AppText
          variant="detail"
          color="textSecondary"
          numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
          style={styles.text}
        >
          {notes}
        </AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
