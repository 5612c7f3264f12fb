import type { ComponentType } from 'react';

/** The map fills its parent, which must have an explicit size. */
export interface LocationMapProps {
  lat: number;
  lon: number;
  accuracyM: number | null;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** The formatted `value`, for platforms whose control does not format it. */
  displayText: string;
  accessibilityLabel: string;
  /** A change in `date` mode keeps the time of day, and one in `time` mode keeps the date. */
  onChange(value: Date): void;
}

/** Components backed by native views. The entry point builds them and passes them to `App`. */
export interface NativeComponents {
  /** Null if the build cannot show a map. */
  LocationMap: ComponentType<LocationMapProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
