import { useState, type ReactNode } from 'react';

import { FieldValue } from './FieldValue';
import { FormField } from './FormField';
import { useFormatters } from './useFormatters';
import { useServices } from './useServices';

interface DateTimeFieldProps {
  label: string;
  isLabelInline?: boolean;
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  className?: string;
}

export function DateTimeField({
  label,
  isLabelInline = false,
  mode,
  value,
  maximumDate,
  onChange,
  className,
}: DateTimeFieldProps): ReactNode {
  const { DatePicker } = useServices();
  const { formatDay, formatTime } = useFormatters();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <FormField label={isLabelInline ? undefined : label} className={className}>
      <FieldValue
        label={label}
        isLabelInline={isLabelInline}
        value={mode === 'date' ? formatDay(value.getTime()) : formatTime(value.getTime())}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={() => setIsPickerVisible(true)}
      />
      {isPickerVisible && (
        <DatePicker
          mode={mode}
          value={value}
          maximumDate={maximumDate}
          onSelect={(selectedValue) => {
            setIsPickerVisible(false);
            onChange(selectedValue);
          }}
          onDismiss={() => setIsPickerVisible(false)}
        />
      )}
    </FormField>
  );
}
