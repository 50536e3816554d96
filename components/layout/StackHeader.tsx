import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '@/components/ui';
import { spacing } from '@/theme';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** An `IconButton`, usually the one that opens the screen's `ActionSheet`. */
  action?: ReactNode;
}

/** The header of a pushed screen. */
export function StackHeader({ title, subtitle, action }: StackHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel="Back"
        onPress={navigation.goBack}
      />
      <View style={[styles.titles, !action && styles.titlesWithoutAction]}>
        <AppText role="heading" variant="panelTitle" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="textTertiary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  titlesWithoutAction: { paddingRight: spacing.md },
});
