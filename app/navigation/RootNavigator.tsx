import { NavigationContainer } from '@react-navigation/native';
import {
  CardStyleInterpolators,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ConnectionBanner } from '@/app/outbox/ConnectionBanner';
import { ScreenBannerContext } from '@/contexts/ScreenBannerContext';
import { useThemeScheme } from '@/contexts/ThemeContext';
import { useSessionStatus } from '@/hooks/auth/useSession';

import { createNavigationTheme } from './navigationTheme';
import { signedInScreens, signedOutScreens, Stack } from './stackScreens';

const banner = <ConnectionBanner />;

// With `animation: 'none'` the stack removes a covered screen's layout, and its
// FlashList then measures every row as 0 points high and renders them all.
const instantTransition = {
  animation: 'timing',
  config: { duration: 0 },
} as const;
const reducedMotionOptions: StackNavigationOptions = {
  cardStyleInterpolator: CardStyleInterpolators.forNoAnimation,
  transitionSpec: { open: instantTransition, close: instantTransition },
};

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
          screenOptions={{
            headerShown: false,
            cardStyle: styles.card,
            ...(isMotionReduced && reducedMotionOptions),
          }}
        >
          {isSignedIn ? signedInScreens : signedOutScreens}
        </Stack.Navigator>
      </ScreenBannerContext>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
