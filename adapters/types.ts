import type { ComponentType } from 'react';

import type { CrashReporter } from './crashReporter';
import type { DatePickerProps } from './datePicker';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { PushSender } from './pushSender';
import type { SecureStorage } from './secureStorage';

/** The phone's capabilities. The entry point hands them to `AppRoot`. */
export interface Adapters {
  crashReporter: CrashReporter;
  DatePicker: ComponentType<DatePickerProps>;
  location: LocationAdapter;
  map: MapAdapter;
  pushSender: PushSender;
  secureStorage: SecureStorage;
}
