import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface FormFieldProps {
  label?: string;
  error?: string;
  isFocused?: boolean;
  className?: string;
  children: ReactNode;
}

/** The label, grey pill and error message that every kind of input shares. */
export function FormField({
  label,
  error,
  isFocused,
  className,
  children,
}: FormFieldProps): ReactNode {
  const validBorder = isFocused ? 'border-primary' : 'border-surfaceMuted';
  return (
    <View className={clsx('gap-1', className)}>
      {label !== undefined && (
        <Text size="secondary" color="textMuted" numberOfLines={1} className="px-1">
          {label}
        </Text>
      )}
      <View
        className={clsx(
          'h-14 flex-row items-center overflow-hidden rounded-control border-2 bg-surfaceMuted',
          error ? 'border-danger' : validBorder,
        )}
      >
        {children}
      </View>
      {error !== undefined && (
        <View role="alert" className="flex-row items-center gap-1 px-1">
          <Icon name="alert-circle" size={16} color="danger" />
          <Text size="secondary" color="danger" className="shrink">
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}
