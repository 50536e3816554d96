import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Appearance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import type { Adapters } from '@/adapters/types';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import { ErrorBoundary } from '@/components/layout';
import { AdaptersContext } from '@/contexts/AdaptersContext';
import { DialogProvider } from '@/contexts/DialogContext';
import { ColorSchemeContext } from '@/contexts/ThemeContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { useSessionStatus } from '@/hooks/auth/useSession';
import { useSessionLifecycle } from '@/hooks/auth/useSessionLifecycle';
import { useAppearance } from '@/hooks/settings/useAppearance';
import { fontAssets, palettes } from '@/theme';

interface AppRootProps {
  adapters: Adapters;
}

void SplashScreen.preventAutoHideAsync();

export function AppRoot({ adapters }: AppRootProps) {
  const { colorScheme, preference } = useAppearance();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  useSessionLifecycle(adapters.secureStorage);
  const isSessionRestored = useSessionStatus() !== 'restoring';
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  // The system's own pickers, menus and share sheet follow the app's choice.
  useEffect(() => {
    Appearance.setColorScheme(
      preference === 'system' ? 'unspecified' : preference
    );
  }, [preference]);

  if (!isReady) return null;
  return (
    <AdaptersContext value={adapters}>
      <ColorSchemeContext value={colorScheme}>
        <GestureHandlerRootView
          style={{ flex: 1, backgroundColor: palettes[colorScheme].page }}
        >
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
              <ErrorBoundary crashReporter={adapters.crashReporter}>
                <ToastProvider>
                  <DialogProvider>
                    <RootNavigator />
                  </DialogProvider>
                </ToastProvider>
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ColorSchemeContext>
    </AdaptersContext>
  );
}
