import { SegmentedControl } from '@mantine/core';
import type { ReactNode } from 'react';

interface SegmentedPillsProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A compact choice among a few options, for the corner of a card. */
export function SegmentedPills<Value extends string>({
  label,
  options,
  ...props
}: SegmentedPillsProps<Value>): ReactNode {
  return (
    <SegmentedControl
      size="xs"
      withItemsBorders={false}
      aria-label={label}
      data={options}
      {...props}
    />
  );
}
