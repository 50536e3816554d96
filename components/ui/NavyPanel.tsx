import { StyleSheet, View, type ViewProps } from 'react-native';

import { ColorSchemeContext } from '@/contexts/ThemeContext';
import { brandColors, radii, spacing } from '@/theme';

/** Navy in both schemes, so the badges on it keep their light fills. */
export function NavyPanel({ style, ...viewProps }: ViewProps) {
  return (
    <ColorSchemeContext value="light">
      <View style={[styles.panel, style]} {...viewProps} />
    </ColorSchemeContext>
  );
}

export const navyTextStyles = StyleSheet.create({
  primary: { color: brandColors.white },
  secondary: { color: brandColors.onNavySecondary },
  accent: { color: brandColors.gold },
});

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: brandColors.navy,
  },
});
