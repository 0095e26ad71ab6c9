import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row rounded-control bg-surfaceMuted p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-12 flex-1 items-center justify-center rounded-control border px-2 active:opacity-60',
              isSelected ? 'border-border bg-surface' : 'border-transparent',
            )}
          >
            <Text
              size="secondary"
              weight="semibold"
              color={isSelected ? 'text' : 'textMuted'}
              numberOfLines={2}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
