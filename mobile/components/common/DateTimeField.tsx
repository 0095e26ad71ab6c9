import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { FieldValue } from './FieldValue';
import { FormField } from './FormField';
import { Sheet } from './Sheet';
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
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDay, formatTime } = useFormatters();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const closePicker = () => setIsPickerVisible(false);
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
            closePicker();
            onChange(selectedValue);
          }}
          onDismiss={closePicker}
          renderSheet={(picker, onConfirm) => (
            <Sheet isVisible title={label} onClose={closePicker}>
              <View className="items-center">{picker}</View>
              <Button label={t('actions.done')} onPress={onConfirm} />
            </Sheet>
          )}
        />
      )}
    </FormField>
  );
}
