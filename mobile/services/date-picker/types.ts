import type { ComponentType, ReactNode } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  onSelect: (value: Date) => void;
  onDismiss: () => void;
  /** Puts `picker` in the app's own sheet, on a platform that has no picker dialog. */
  renderSheet: (picker: ReactNode, onConfirm: () => void) => ReactNode;
}

/** The platform's picker, open while it is mounted. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
