import { Button, CloseButton, Group, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchClient } from '../api/client';
import { notifyError } from '../common/notifications';
import type { EntryFilters, EntryKind } from '../reports/filters';
import { CorrectionButtons } from './CorrectionButtons';
import { EMPTY_SELECTION, listSelectedIds, type EntrySelection } from './selection';
import classes from './SelectionBar.module.css';

interface SelectionBarProps {
  selection: EntrySelection;
  onChange: (selection: EntrySelection) => void;
  filters: EntryFilters;
  kind: EntryKind;
  hasSeveralPages: boolean;
}

export function SelectionBar(props: SelectionBarProps): ReactNode {
  const { selection, onChange, filters, kind, hasSeveralPages } = props;
  const { t } = useTranslation('corrections');
  const [isSelecting, setIsSelecting] = useState(false);
  const count = listSelectedIds(selection).length;
  const clear = () => onChange(EMPTY_SELECTION);

  function selectCountedEntries(): void {
    const query = { ...filters, kind: kind === 'all' ? 'counted' : kind } as const;
    setIsSelecting(true);
    fetchClient
      .GET('/admin/reports/yield/entry-ids', { params: { query } })
      .then(({ data = [] }) => onChange({ countedIds: data, excludedIds: [] }))
      .catch(notifyError)
      .finally(() => setIsSelecting(false));
  }

  if (count === 0) return null;
  return (
    <Group className={classes.bar} gap="xs" role="group" aria-label={t('selection.label')}>
      <Text size="sm" fw={600} role="status">
        {t('selection.count', { count })}
      </Text>
      {hasSeveralPages && (kind === 'all' || kind === 'unpriced') && (
        <Button variant="subtle" size="sm" loading={isSelecting} onClick={selectCountedEntries}>
          {t('selection.everyPage')}
        </Button>
      )}
      <CorrectionButtons selection={selection} size="sm" onSaved={clear} />
      <CloseButton size="lg" aria-label={t('selection.clear')} onClick={clear} />
    </Group>
  );
}
