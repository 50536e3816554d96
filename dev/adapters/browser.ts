import type { Adapters } from '@/adapters/types';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserSecureStorage } from './browserSecureStorage';

export const adapters: Adapters = {
  DatePicker: BrowserDatePicker,
  secureStorage: browserSecureStorage,
};
