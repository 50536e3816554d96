import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, useAnnouncement } from '@/components/ui';
import { spacing } from '@/theme';
import { joinParts } from '@/utils/formatText';

export interface FieldFrameProps {
  label: string;
  /** For a field whose section header already names it. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** What a screen reader adds after the control's label and value. */
export function getFieldHint({
  isOptional,
  hint,
  error,
}: Omit<FieldFrameProps, 'label'>): string {
  return error || joinParts([isOptional && 'Optional', hint], '. ');
}

/** The label above a control, and its error or hint under it. */
export function FieldFrame({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  children,
}: PropsWithChildren<FieldFrameProps>) {
  useAnnouncement(error && `${label}: ${error}`);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View aria-hidden style={styles.labelLine}>
          <AppText variant="bodyStrong">{label}</AppText>
          {isOptional && (
            <AppText variant="detail" color="textTertiary">
              Optional
            </AppText>
          )}
        </View>
      )}
      {children}
      {error ? (
        <View style={styles.errorLine}>
          <Icon
            name="alert-circle"
            size={16}
            color="danger"
            style={styles.errorIcon}
          />
          <AppText variant="detail" color="danger" style={styles.text}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="detail" color="textTertiary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  errorLine: { flexDirection: 'row', gap: spacing.xs },
  errorIcon: { marginTop: 1 },
  text: { flex: 1 },
});
