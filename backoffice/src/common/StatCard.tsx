import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

import classes from './Card.module.css';

interface StatCardProps {
  label: string;
  value: ReactNode;
  caption?: string;
  isHighlighted?: boolean;
}

export function StatCard({ label, value, caption, isHighlighted }: StatCardProps): ReactNode {
  return (
    <div
      role="group"
      aria-label={label}
      className={classes.stat}
      data-highlighted={isHighlighted || undefined}
    >
      <Text size="sm" c="dimmed">
        {label}
      </Text>
      <div className={classes.statValue}>{value}</div>
      <Text
        fz={13}
        lh={1.35}
        c="dimmed"
        className={classes.statCaption}
        title={caption}
        lineClamp={2}
      >
        {caption}
      </Text>
    </div>
  );
}

export function StatGrid({ children }: { children: ReactNode }): ReactNode {
  return <div className={classes.statGrid}>{children}</div>;
}
