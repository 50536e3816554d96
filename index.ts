import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { nativeAdapters } from '@/adapters/native';
import { AppRoot } from '@/app/AppRoot';

registerRootComponent(() =>
  createElement(AppRoot, { adapters: nativeAdapters })
);
