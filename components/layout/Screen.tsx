import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CompactTextScope } from '@/components/ui';
import { ScreenBannerContext } from '@/contexts/ScreenBannerContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { spacing } from '@/theme';

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** Controls that stay put above the content, such as a search field. */
  toolbar?: ReactNode;
  footer?: ReactNode;
}

export function Screen({ header, toolbar, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <CompactTextScope>
        {header}
        {banner}
      </CompactTextScope>
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <View style={styles.content}>{children}</View>
      <CompactTextScope>{footer}</CompactTextScope>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.page },
  toolbar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  content: { flex: 1 },
}));
