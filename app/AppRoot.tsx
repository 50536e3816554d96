import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import type { Adapters } from '@/adapters/types';
import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { AdaptersContext } from '@/contexts/AdaptersContext';
import { DialogProvider } from '@/contexts/DialogContext';
import { ColorSchemeContext } from '@/contexts/ThemeContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { useAppearance } from '@/hooks/useAppearance';
import { useSessionStatus } from '@/hooks/useSession';
import { useSessionLifecycle } from '@/hooks/useSessionLifecycle';
import { fontAssets } from '@/theme';

import { RootNavigator } from './navigation/RootNavigator';

interface AppRootProps {
  adapters: Adapters;
}

void SplashScreen.preventAutoHideAsync();

export function AppRoot({ adapters }: AppRootProps) {
  const { colorScheme } = useAppearance();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  useSessionLifecycle(adapters.secureStorage);
  const isSessionRestored = useSessionStatus() !== 'restoring';
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AdaptersContext value={adapters}>
      <ColorSchemeContext value={colorScheme}>
        <GestureHandlerRootView>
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
