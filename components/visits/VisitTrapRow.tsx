import { StyleSheet, View } from 'react-native';

import { AppText, Icon, ListRow } from '@/components/ui';
import { spacing } from '@/theme';
import type { Finding, VisitTrap } from '@/types/api';
import { joinParts } from '@/utils/formatText';

import { actionIcons, describeAction } from './visitWording';

interface VisitTrapRowProps {
  trap: VisitTrap;
  /** Absent when the trap has been deleted since. */
  onPress?: () => void;
}

function isNotable(finding: Finding | null): boolean {
  return finding !== null && finding !== 'no_activity';
}

export function VisitTrapRow({ trap, onPress }: VisitTrapRowProps) {
  const subtitle = joinParts([trap.typeName, trap.siteName, trap.locationNote]);
  const lines = trap.actions.map(action => ({
    icon: actionIcons[action],
    text: describeAction(action, trap),
    isHighlighted: action === 'inspection' && isNotable(trap.finding),
  }));
  if (trap.note) {
    lines.push({
      icon: 'chatbox-ellipses-outline',
      text: `“${trap.note}”`,
      isHighlighted: false,
    });
  }

  return (
    <ListRow
      title={trap.trapLabel}
      subtitle={subtitle}
      accessibilityLabel={joinParts(
        [trap.trapLabel, subtitle, ...lines.map(line => line.text)],
        ', '
      )}
      onPress={onPress}
    >
      {lines.map(({ icon, text, isHighlighted }) => {
        const color = isHighlighted ? 'warning' : 'textSecondary';
        return (
          <View key={icon} style={styles.line}>
            <Icon name={icon} size={16} color={color} style={styles.icon} />
            <AppText
              variant={isHighlighted ? 'bodyStrong' : 'body'}
              color={color}
              style={styles.text}
            >
              {text}
            </AppText>
          </View>
        );
      })}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm, paddingVertical: 1 },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});
