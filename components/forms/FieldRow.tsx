import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/components/ui';
import { spacing } from '@/theme';

interface FieldRowProps extends PropsWithChildren {
  /** Each field's share of the width. By default the shares are equal. */
  weights?: readonly number[];
}

/** Fields side by side, which stack at a large text size. */
export function FieldRow({ weights, children }: FieldRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.fields, !isLargeText && styles.row]}>
      {Children.map(children, (field, index) => (
        <View style={!isLargeText && { flex: weights?.[index] ?? 1 }}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
});
