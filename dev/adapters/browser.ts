import type { Adapters } from '@/adapters/types';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserSecureStorage } from './browserSecureStorage';
import { browserLocation } from './browserLocation';
import { browserMap } from './map/browserMap';

export const adapters: Adapters = {
  DatePicker: BrowserDatePicker,
  location: browserLocation,
  map: browserMap,
  secureStorage: browserSecureStorage,
};
