import { sentryCrashReporter } from './crashReporter';
import { NativeDatePicker } from './datePicker';
import { nativeFiles } from './files';
import { nativeLocation } from './location';
import { nativeMap } from './map';
import { nativePrinter } from './printer';
import { nativePushSender } from './pushSender';
import { nativeSecureStorage } from './secureStorage';
import { nativeSharing } from './sharing';
import type { Adapters } from './types';

export const nativeAdapters: Adapters = {
  crashReporter: sentryCrashReporter,
  DatePicker: NativeDatePicker,
  files: nativeFiles,
  location: nativeLocation,
  map: nativeMap,
  printer: nativePrinter,
  pushSender: nativePushSender,
  secureStorage: nativeSecureStorage,
  sharing: nativeSharing,
};
