import { CloseButton, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import classes from './SelectionBar.module.css';

interface SelectionBarProps {
  count: number;
  onClear: () => void;
  /** The actions on the selected rows. */
  children: ReactNode;
}

export function SelectionBar({ count, onClear, children }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Group className={classes.bar} gap="xs" role="group" aria-label={t('selection.label')}>
      <Text size="sm" fw={600} role="status">
        {t('selection.count', { count })}
      </Text>
      {children}
      <CloseButton size="lg" aria-label={t('selection.clear')} onClick={onClear} />
    </Group>
  );
}
