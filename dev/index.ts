import { registerRootComponent } from 'expo';
import { createElement, lazy } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/app/AppRoot';

// The adapters load lazily, because importing react-native-maps throws in a browser.
const DevelopmentApp = lazy(async () => {
  const { adapters } = await (Platform.OS === 'web'
    ? import('./adapters/browser')
    : import('./adapters/phone'));
  return { default: () => createElement(AppRoot, { adapters }) };
});

registerRootComponent(DevelopmentApp);
