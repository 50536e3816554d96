import { StyleSheet } from 'react-native';

import {
  AppText,
  Icon,
  Touchable,
  useIsLargeText,
  type IconName,
} from '@/components/ui';
import { spacing } from '@/theme';

import { useControlStyles } from './controlStyles';
import { FieldFrame, getFieldHint, type FieldFrameProps } from './FieldFrame';

interface SelectFieldProps extends FieldFrameProps {
  valueText: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  /** Takes the position of the chevron, as in "Change time". */
  actionLabel?: string;
  onPress: () => void;
}

/** A field whose value is chosen elsewhere: in a sheet, a picker or another screen. */
export function SelectField({
  valueText,
  placeholder = 'Choose',
  icon,
  actionLabel,
  onPress,
  ...frameProps
}: SelectFieldProps) {
  const controlStyles = useControlStyles();
  const isLargeText = useIsLargeText();
  const displayText = valueText ?? placeholder;

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        accessibilityLabel={`${frameProps.label}, ${displayText}`}
        accessibilityHint={getFieldHint(frameProps)}
        onPress={() => onPress()}
        style={[
          controlStyles.box,
          Boolean(frameProps.error) && controlStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="textTertiary" />}
        <AppText
          variant="input"
          color={valueText ? 'textPrimary' : 'textTertiary'}
          numberOfLines={2}
          style={styles.value}
        >
          {displayText}
        </AppText>
        {actionLabel && !isLargeText ? (
          <AppText variant="bodyStrong" color="brand">
            {actionLabel}
          </AppText>
        ) : (
          <Icon name="chevron-down" size={18} color="textTertiary" />
        )}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.md },
});
