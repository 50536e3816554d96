import { sentryCrashReporter } from './crashReporter';
import { NativeDatePicker } from './datePicker';
import { nativeLocation } from './location';
import { nativeMap } from './map';
import { nativePushSender } from './pushSender';
import { nativeSecureStorage } from './secureStorage';
import type { Adapters } from './types';

export const nativeAdapters: Adapters = {
  crashReporter: sentryCrashReporter,
  DatePicker: NativeDatePicker,
  location: nativeLocation,
  map: nativeMap,
  pushSender: nativePushSender,
  secureStorage: nativeSecureStorage,
};
