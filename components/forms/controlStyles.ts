import { createThemedStyles } from '@/contexts/ThemeContext';
import { radii, spacing, TOUCH_TARGET_SIZE } from '@/theme';

/** The box that text inputs and select fields share. */
export const useControlStyles = createThemedStyles(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.control,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.tones.danger.text },
  readOnly: { backgroundColor: palette.muted },
}));
