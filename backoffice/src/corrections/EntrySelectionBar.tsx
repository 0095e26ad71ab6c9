import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchClient } from '../api/client';
import { notifyError } from '../common/notifications';
import { SelectionBar } from '../common/SelectionBar';
import type { EntryFilters, EntryKind } from '../reports/filters';
import { CorrectionButtons } from './CorrectionButtons';
import { EMPTY_SELECTION, listSelectedIds, type EntrySelection } from './selection';

interface EntrySelectionBarProps {
  selection: EntrySelection;
  onChange: (selection: EntrySelection) => void;
  filters: EntryFilters;
  kind: EntryKind;
  hasSeveralPages: boolean;
}

export function EntrySelectionBar(props: EntrySelectionBarProps): ReactNode {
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

  return (
    <SelectionBar count={count} onClear={clear}>
      {hasSeveralPages && (kind === 'all' || kind === 'unpriced') && (
        <Button variant="subtle" size="sm" loading={isSelecting} onClick={selectCountedEntries}>
          {t('selection.everyPage')}
        </Button>
      )}
      <CorrectionButtons selection={selection} size="sm" onSaved={clear} />
    </SelectionBar>
  );
}
