import { UnstyledButton } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';
import { IoChevronDown } from 'react-icons/io5';

import classes from './FilterPill.module.css';

interface FilterPillProps extends Omit<ComponentProps<'button'>, 'children'> {
  label: ReactNode;
  valueLabel: string;
  isActive?: boolean;
}

/** The button that opens a filter's dropdown. */
export function FilterPill({ label, valueLabel, isActive, ...props }: FilterPillProps): ReactNode {
  return (
    <UnstyledButton {...props} className={classes.pill} data-active={isActive || undefined}>
      <span className={classes.label}>{label}</span>{' '}
      <span className={classes.value}>{valueLabel}</span>
      <IoChevronDown aria-hidden />
    </UnstyledButton>
  );
}
