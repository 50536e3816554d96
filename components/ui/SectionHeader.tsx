import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface SectionHeaderProps {
  title: string;
  /** Form sections have an icon disc; sections of a detail screen have none. */
  icon?: IconName;
  action?: ReactNode;
}

export function SectionHeader({ title, icon, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      {icon && <IconTile icon={icon} size={32} shape="disc" />}
      <AppText
        role="heading"
        variant={icon ? 'rowTitle' : 'panelTitle'}
        style={styles.title}
      >
        {title}
      </AppText>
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
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: 36,
  },
  title: { flexGrow: 1, flexBasis: 130 },
  label: { marginTop: spacing.xs },
});
