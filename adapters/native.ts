import { NativeDatePicker } from './datePicker';
import { nativeSecureStorage } from './secureStorage';
import type { Adapters } from './types';

export const nativeAdapters: Adapters = {
  DatePicker: NativeDatePicker,
  secureStorage: nativeSecureStorage,
};
