import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader, type IconName } from '@/components/ui';
import { spacing } from '@/theme';

interface FormSectionProps extends PropsWithChildren {
  title: string;
  icon: IconName;
  action?: ReactNode;
}

export function FormSection({
  title,
  icon,
  action,
  children,
}: FormSectionProps) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} icon={icon} action={action} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginBottom: spacing.sm },
});
