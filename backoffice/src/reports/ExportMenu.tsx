import { Button, Menu } from '@mantine/core';
import { getDecimalSeparator, type Language } from '@yieldband/shared/formatting';
import { useLocalStorage } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDownloadOutline, IoListOutline, IoStatsChartOutline } from 'react-icons/io5';

import { fetchClient } from '../api/client';
import { saveResponse } from '../common/download';
import { notifyError } from '../common/notifications';
import { useFormat } from '../common/useFormat';
import type { EntryKind, Grouping, ReportFilters } from './filters';

const DECIMAL_SEPARATORS = ['point', 'comma'] as const;
type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

interface ExportMenuProps {
  filters: ReportFilters;
  kind: EntryKind;
  grouping: Grouping;
}

export function ExportMenu({ filters, kind, grouping }: ExportMenuProps): ReactNode {
  const { t, i18n } = useTranslation('reports');
  const { locale } = useFormat();
  const [isExporting, setIsExporting] = useState(false);
  const [chosenSeparator, setChosenSeparator] = useLocalStorage<DecimalSeparator | undefined>({
    key: 'csvDecimalSeparator',
  });
  const decimalSeparator =
    chosenSeparator ?? (getDecimalSeparator(locale) === ',' ? 'comma' : 'point');

  function exportCsv(selection: { kind: EntryKind } | { groupBy: Grouping }): void {
    const language = i18n.language as Language;
    const query = { ...filters, ...selection, language, decimalSeparator };
    setIsExporting(true);
    fetchClient
      .GET('/admin/reports/yield/export.csv', { params: { query }, parseAs: 'stream' })
      .then(({ response }) => saveResponse(response))
      .catch(notifyError)
      .finally(() => setIsExporting(false));
  }

  return (
    <Menu position="bottom-end" width={300}>
      <Menu.Target>
        <Button leftSection={<IoDownloadOutline size={18} aria-hidden />} loading={isExporting}>
          {t('export.title')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item
          leftSection={<IoListOutline size={18} aria-hidden />}
          onClick={() => exportCsv({ kind })}
        >
          {t(`export.entries.${kind}`)}
        </Menu.Item>
        <Menu.Item
          leftSection={<IoStatsChartOutline size={18} aria-hidden />}
          onClick={() => exportCsv({ groupBy: grouping })}
        >
          {t(`export.groups.${grouping}`)}
        </Menu.Item>
        <Menu.Divider />
        <Menu.Label>{t('export.numberFormat')}</Menu.Label>
        <Menu.RadioGroup
          value={decimalSeparator}
          onChange={(value) => setChosenSeparator(value as DecimalSeparator)}
        >
          {DECIMAL_SEPARATORS.map((separator) => (
            <Menu.RadioItem key={separator} value={separator} closeMenuOnClick={false}>
              {t(`export.${separator}`)}
            </Menu.RadioItem>
          ))}
        </Menu.RadioGroup>
      </Menu.Dropdown>
    </Menu>
  );
}
