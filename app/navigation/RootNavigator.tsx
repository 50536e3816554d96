import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ConnectionBanner } from '@/app/outbox/ConnectionBanner';
import { ScreenBannerContext } from '@/contexts/ScreenBannerContext';
import { useThemeScheme } from '@/contexts/ThemeContext';
import { useSessionStatus } from '@/hooks/auth/useSession';

import { createNavigationTheme } from './navigationTheme';
import { signedInScreens, signedOutScreens, Stack } from './stackScreens';

const banner = <ConnectionBanner />;

// A covered screen must keep its layout, or its FlashList measures every row as
// 0 points high and renders them all. The stack removes that layout when it
// detaches the screen, and on a phone also when `animation` is 'none'.
const reducedMotionAnimation = Platform.select<'fade'>({
  ios: 'fade',
  android: 'fade',
});

export function RootNavigator() {
  const colorScheme = useThemeScheme();
  const theme = useMemo(
    () => createNavigationTheme(colorScheme),
    [colorScheme]
  );
  const isMotionReduced = useReducedMotion();
  const isSignedIn = useSessionStatus() === 'signedIn';

  return (
    <NavigationContainer theme={theme}>
      <ScreenBannerContext value={isSignedIn ? banner : null}>
        <Stack.Navigator
          detachInactiveScreens={false}
          screenOptions={{
            headerShown: false,
            cardStyle: styles.card,
            animation: isMotionReduced ? reducedMotionAnimation : undefined,
          }}
        >
          {isSignedIn ? signedInScreens : signedOutScreens}
        </Stack.Navigator>
      </ScreenBannerContext>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
