import type { Adapters } from '@/adapters/types';

import './browserPolyfills';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles, browserPrinter, browserSharing } from './browserExports';
import { browserPushSender } from './browserPushSender';
import { browserSecureStorage } from './browserSecureStorage';
import { browserLocation } from './browserLocation';
import { browserMap } from './map/browserMap';
import { startTextScaling } from './textScaling';

startTextScaling();

export const adapters: Adapters = {
  crashReporter: { reportError: console.error },
  DatePicker: BrowserDatePicker,
  files: browserFiles,
  location: browserLocation,
  map: browserMap,
  printer: browserPrinter,
  pushSender: browserPushSender,
  secureStorage: browserSecureStorage,
  sharing: browserSharing,
};
