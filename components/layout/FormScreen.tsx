import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Notice } from '@/components/ui';
import { spacing } from '@/theme';

import { Footer } from './Footer';
import { Screen } from './Screen';

interface FormScreenProps extends PropsWithChildren {
  header: ReactNode;
  submitButton: ReactNode;
  /** A failure that belongs to no field. It shows above `submitButton`. */
  error?: string | null;
}

export function FormScreen({
  header,
  submitButton,
  error,
  children,
}: FormScreenProps) {
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen
      header={header}
      footer={
        <Footer
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {error ? <Notice tone="danger" message={error} /> : null}
          {submitButton}
        </Footer>
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        contentContainerStyle={styles.column}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
