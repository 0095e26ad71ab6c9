import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoListOutline, IoStatsChartOutline } from 'react-icons/io5';

import { fetchClient } from '../api/client';
import { ExportMenu, type CsvFormat } from '../common/ExportMenu';
import type { EntryKind, Grouping, ReportFilters } from './filters';

interface YieldExportMenuProps {
  filters: ReportFilters;
  kind: EntryKind;
  grouping: Grouping;
}

export function YieldExportMenu({ filters, kind, grouping }: YieldExportMenuProps): ReactNode {
  const { t } = useTranslation('reports');
  const requestCsv = (selection: CsvFormat & ({ kind: EntryKind } | { groupBy: Grouping })) =>
    fetchClient.GET('/admin/reports/yield/export.csv', {
      params: { query: { ...filters, ...selection } },
      parseAs: 'stream',
    });
  return (
    <ExportMenu
      label={t('export.title')}
      items={[
        {
          label: t(`export.entries.${kind}`),
          icon: IoListOutline,
          request: (format) => requestCsv({ ...format, kind }),
        },
        {
          label: t(`export.groups.${grouping}`),
          icon: IoStatsChartOutline,
          request: (format) => requestCsv({ ...format, groupBy: grouping }),
        },
      ]}
    />
  );
}
