import type { Adapters } from '@/adapters/types';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserPushSender } from './browserPushSender';
import { browserSecureStorage } from './browserSecureStorage';
import { browserLocation } from './browserLocation';
import { browserMap } from './map/browserMap';

export const adapters: Adapters = {
  crashReporter: { reportError: console.error },
  DatePicker: BrowserDatePicker,
  location: browserLocation,
  map: browserMap,
  pushSender: browserPushSender,
  secureStorage: browserSecureStorage,
};
