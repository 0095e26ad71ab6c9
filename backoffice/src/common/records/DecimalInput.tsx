import { Text, TextInput, type TextInputProps } from '@mantine/core';
import { getDecimalSeparator } from '@yieldband/shared/formatting';
import { useState, type ReactNode } from 'react';

import { useFormat } from '../useFormat';
import { parseDecimalText } from './decimal-text';

interface DecimalInputProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  /** Text with a decimal point, or null when the input is empty. */
  value?: string | null;
  onChange: (value: string | null) => void;
  /** The unit or currency, shown at the right. */
  suffix?: string;
}

/** Takes a comma or a point as the decimal separator, and shows a saved value with the locale's. */
export function DecimalInput({ value, onChange, suffix, ...props }: DecimalInputProps): ReactNode {
  const separator = getDecimalSeparator(useFormat().locale);
  const [typedText, setTypedText] = useState('');
  const isTypedValue = parseDecimalText(typedText, separator) === value;
  return (
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      value={isTypedValue ? typedText : (value?.replace('.', separator) ?? '')}
      onChange={({ currentTarget }) => {
        setTypedText(currentTarget.value);
        onChange(parseDecimalText(currentTarget.value, separator));
      }}
      rightSectionPointerEvents="none"
      rightSectionWidth={suffix ? `calc(${Math.min(suffix.length, 14)}ch + 24px)` : undefined}
      rightSection={
        suffix && (
          <Text size="sm" c="dimmed" pr={8} truncate>
            {suffix}
          </Text>
        )
      }
      {...props}
    />
  );
}
