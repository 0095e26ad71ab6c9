import { Text, TextInput, type TextInputProps } from '@mantine/core';
import { getDecimalSeparator } from '@yieldband/shared/formatting';
import type { ReactNode } from 'react';

import { useFormat } from '../useFormat';
import { parseDecimalText } from './decimal-text';

interface DecimalInputProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  /** Text with a decimal point, or null when the input is empty. */
  value?: string | null;
  onChange: (value: string | null) => void;
  /** The unit or currency, shown at the right. */
  suffix?: string;
}

/** Takes a comma or a point as the decimal separator, and shows that of the user's locale. */
export function DecimalInput({ value, onChange, suffix, ...props }: DecimalInputProps): ReactNode {
  const separator = getDecimalSeparator(useFormat().locale);
  return (
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      value={value?.replaceAll('.', separator) ?? ''}
      onChange={(event) => onChange(parseDecimalText(event.currentTarget.value))}
      rightSectionPointerEvents="none"
      rightSectionWidth={suffix ? `calc(${Math.min(suffix.length, 14)}ch + 24px)` : undefined}
      rightSection={
        suffix && (
          <Text size="sm" c="dimmed" pr={6} truncate>
            {suffix}
          </Text>
        )
      }
      {...props}
    />
  );
}
