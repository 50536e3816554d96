import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, ListGroup, SectionLabel } from '@/components/ui';
import { spacing } from '@/theme';

interface SettingsGroupProps extends PropsWithChildren {
  title: string;
  footnote?: string;
}

export function SettingsGroup({
  title,
  footnote,
  children,
}: SettingsGroupProps) {
  return (
    <View style={styles.group}>
      <SectionLabel title={title} />
      <ListGroup>{children}</ListGroup>
      {footnote ? (
        <AppText variant="detail" color="textTertiary">
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
