import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  onSelect: (value: Date) => void;
  onDismiss: () => void;
}

/** The platform's picker, open while it is mounted. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
