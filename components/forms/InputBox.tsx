import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import {
  createThemedStyles,
  usePalette,
  useThemeScheme,
} from '@/contexts/ThemeContext';
import {
  MAX_FONT_SCALE,
  spacing,
  textVariants,
  TOUCH_TARGET_SIZE,
} from '@/theme';

import { useControlStyles } from './controlStyles';

export interface InputBoxProps extends TextInputProps {
  icon?: IconName;
  /** A unit or an icon button at the end of the box. */
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function InputBox({
  icon,
  trailing,
  isInvalid,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps) {
  const controlStyles = useControlStyles();
  const styles = useStyles();
  const palette = usePalette();
  const colorScheme = useThemeScheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        controlStyles.box,
        inputProps.readOnly && controlStyles.readOnly,
        isFocused && controlStyles.focused,
        isInvalid && controlStyles.invalid,
      ]}
    >
      {icon && <Icon name={icon} color="textTertiary" />}
      <TextInput
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.textTertiary}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  input: {
    ...textVariants.input,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: palette.textPrimary,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
}));
