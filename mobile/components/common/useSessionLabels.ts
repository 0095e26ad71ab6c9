import { useTranslation } from 'react-i18next';

import type { SessionDetails, Totals, Unit } from '../../domain/records';
import { useFormatters } from './useFormatters';

interface SessionLabels {
  /** "Cherry picking · Block 4" */
  getTitle(session: SessionDetails): string;
  getCrewName(session: SessionDetails): string;
  /** "348 box · 126 entries" */
  formatTotals(totals: Totals, unit: Unit): string;
}

export function useSessionLabels(): SessionLabels {
  const { t } = useTranslation();
  const { formatQuantityWithUnit } = useFormatters();
  return {
    getTitle: ({ task, field }) => `${task.name} · ${field.name}`,
    getCrewName: ({ allCrews, contractorName }) =>
      allCrews ? t('allCrews') : (contractorName ?? t('ownWorkers')),
    formatTotals: ({ quantity, entryCount }, unit) =>
      `${formatQuantityWithUnit(quantity, unit)} · ${t('entryCount', { count: entryCount })}`,
  };
}
