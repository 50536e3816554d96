import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { startCrashReporting } from '@/adapters/crashReporter';
import { nativeAdapters } from '@/adapters/native';
import { AppRoot } from '@/app/AppRoot';

startCrashReporting();

registerRootComponent(() =>
  createElement(AppRoot, { adapters: nativeAdapters })
);
