import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldFrame } from '@/components/forms';
import { AppText } from '@/components/ui';
import { createThemedStyles, useThemeScheme } from '@/contexts/ThemeContext';
import { COMPACT_MAX_FONT_SCALE, radii } from '@/theme';
import { CODE_LENGTH, extractCode } from '@/utils/auth/oneTimeCode';

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

const LABEL = 'Six-digit code';

/**
 * One transparent input covers the cells, so that autofill, paste and screen
 * readers see a single field. It has no `maxLength`, which would cut pasted
 * text before its separators are removed, and no `caretHidden`, which removes
 * Android's paste menu.
 */
export function CodeField({ code, error, onChange }: CodeFieldProps) {
  const styles = useStyles();
  const colorScheme = useThemeScheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame
      label={LABEL}
      hint="It works once, for 10 minutes."
      error={error}
    >
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                Boolean(error) && styles.invalid,
                isFocused && index === code.length && styles.focused,
              ]}
            >
              <AppText
                variant="metric"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          accessibilityLabel={LABEL}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={colorScheme}
          selectionColor="transparent"
          value={code}
          onChangeText={text => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(palette => ({
  cells: { flexDirection: 'row', gap: 6 },
  cell: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.control,
    backgroundColor: palette.page,
  },
  focused: { borderWidth: 2, borderColor: palette.primary },
  invalid: { borderColor: palette.tones.danger.text },
  input: {
    ...StyleSheet.absoluteFill,
    // iOS sends no touch to a view whose opacity is under 0.01.
    opacity: 0.02,
    color: 'transparent',
    // With tiny text, any tap puts the caret after the last digit.
    fontSize: 1,
  },
}));
