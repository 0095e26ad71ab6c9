import { Box, Group, Title, type BoxProps } from '@mantine/core';
import type { AriaRole, ReactNode } from 'react';

import classes from './Card.module.css';

interface CardProps extends BoxProps {
  title?: string;
  /** Controls shown at the right of `title`. */
  actions?: ReactNode;
  role?: AriaRole;
  children: ReactNode;
}

export function Card({ title, actions, children, ...boxProps }: CardProps): ReactNode {
  return (
    <Box component="section" className={classes.card} aria-label={title} {...boxProps}>
      {title && (
        <Group justify="space-between" mb="sm">
          <Title order={2}>{title}</Title>
          {actions}
        </Group>
      )}
      {children}
    </Box>
  );
}
