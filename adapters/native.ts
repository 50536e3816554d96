import { NativeDatePicker } from './datePicker';
import { nativeLocation } from './location';
import { nativeMap } from './map';
import { nativeSecureStorage } from './secureStorage';
import type { Adapters } from './types';

export const nativeAdapters: Adapters = {
  DatePicker: NativeDatePicker,
  location: nativeLocation,
  map: nativeMap,
  secureStorage: nativeSecureStorage,
};
