import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { useIsLargeText } from './useIsLargeText';

interface SectionHeaderProps {
  title: string;
  /** Form sections have an icon disc; sections of a detail screen have none. */
  icon?: IconName;
  action?: ReactNode;
}

export function SectionHeader({ title, icon, action }: SectionHeaderProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.line, isLargeText && styles.wrapping]}>
      <View
        style={[
          styles.line,
          styles.titleLine,
          !isLargeText && styles.shrinking,
        ]}
      >
        {icon && <IconTile icon={icon} size={32} shape="disc" />}
        <AppText
          role="heading"
          variant={icon ? 'rowTitle' : 'panelTitle'}
          style={styles.shrinking}
        >
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}

/** The small upper-case heading above a group of rows. */
export function SectionLabel({ title }: Pick<SectionHeaderProps, 'title'>) {
  return (
    <AppText
      role="heading"
      variant="label"
      color="textTertiary"
      style={styles.label}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  titleLine: { flexGrow: 1, maxWidth: '100%', minHeight: 36 },
  // Yoga never wraps a row whose only flexible child both grows and shrinks.
  shrinking: { flexShrink: 1 },
  label: { marginTop: spacing.xs },
});
