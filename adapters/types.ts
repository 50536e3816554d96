import type { ComponentType } from 'react';

import type { DatePickerProps } from './datePicker';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { SecureStorage } from './secureStorage';

/** The phone's capabilities. The entry point hands them to `AppRoot`. */
export interface Adapters {
  DatePicker: ComponentType<DatePickerProps>;
  location: LocationAdapter;
  map: MapAdapter;
  secureStorage: SecureStorage;
}
