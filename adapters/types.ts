import type { ComponentType } from 'react';

import type { CrashReporter } from './crashReporter';
import type { DatePickerProps } from './datePicker';
import type { FileAdapter } from './files';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { Printer } from './printer';
import type { PushSender } from './pushSender';
import type { SecureStorage } from './secureStorage';
import type { SharingAdapter } from './sharing';

/** The phone's capabilities. The entry point hands them to `AppRoot`. */
export interface Adapters {
  crashReporter: CrashReporter;
  DatePicker: ComponentType<DatePickerProps>;
  files: FileAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  printer: Printer;
  pushSender: PushSender;
  secureStorage: SecureStorage;
  sharing: SharingAdapter;
}
