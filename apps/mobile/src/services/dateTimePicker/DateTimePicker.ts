import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  accessibilityLabel: string;
  isDark: boolean;
  onChange: (value: Date) => void;
  /** Called when a picker with its own window closes: after onChange, on cancel, or on error. */
  onClose: () => void;
}

/** Open while mounted. It draws inline on iOS and opens a system dialog on Android. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
