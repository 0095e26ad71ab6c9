import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from './Button';
import { FieldValue } from './FieldValue';
import { FormField } from './FormField';
import { Sheet } from './Sheet';

const NO_VALUE = '';

export interface PickerOption {
  value: string;
  label: string;
  badge?: string;
}

interface PickerFieldProps {
  label: string;
  isLabelInline?: boolean;
  options: PickerOption[];
  value: string | undefined;
  onChange: (value: string) => void;
  error?: string;
  className?: string;
}

/** iOS shows its wheel in a sheet. Elsewhere a transparent picker covers the pill and opens itself. */
export function PickerField({
  label,
  isLabelInline = false,
  options,
  value,
  onChange,
  error,
  className,
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedOption = options.find((option) => option.value === value);
  const closeSheet = () => setIsSheetVisible(false);

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={selectedOption?.value ?? NO_VALUE}
      onValueChange={(newValue) => newValue !== NO_VALUE && onChange(newValue)}
      style={isWheel ? undefined : styles.overlay}
    >
      {!selectedOption && <Picker.Item value={NO_VALUE} label={t('choose')} />}
      {options.map((option) => (
        <Picker.Item
          key={option.value}
          value={option.value}
          label={option.badge ? `${option.label} (${option.badge})` : option.label}
        />
      ))}
    </Picker>
  );

  return (
    <FormField label={isLabelInline ? undefined : label} error={error} className={className}>
      <FieldValue
        label={label}
        isLabelInline={isLabelInline}
        value={selectedOption?.label}
        badge={selectedOption?.badge}
        icon="chevron-down"
        onPress={isWheel ? () => setIsSheetVisible(true) : undefined}
      />
      {isWheel ? (
        <Sheet isVisible={isSheetVisible} title={label} onClose={closeSheet}>
          {picker}
          <Button label={t('actions.done')} variant="secondary" onPress={closeSheet} />
        </Sheet>
      ) : (
        picker
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
});
