import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './Button';
import { useIsLargeText } from './useIsLargeText';

interface ButtonRowProps {
  /** Falsy entries are left out. */
  buttons: (ComponentProps<typeof Button> | false | undefined)[];
}

/** Buttons of equal width, which stack at a large text size. */
export function ButtonRow({ buttons }: ButtonRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {buttons.map(
        (button, index) =>
          button && (
            <Button
              key={index}
              {...button}
              style={!isLargeText && styles.button}
            />
          )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
