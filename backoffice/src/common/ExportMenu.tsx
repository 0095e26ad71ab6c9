import { Button, Menu, type ButtonProps } from '@mantine/core';
import { useLocalStorage } from '@mantine/hooks';
import { getDecimalSeparator, type Language } from '@yieldband/shared/formatting';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import { IoDownloadOutline } from 'react-icons/io5';

import { saveResponse } from './download';
import { notifyError } from './notifications';
import { useFormat } from './useFormat';

const DECIMAL_SEPARATORS = ['point', 'comma'] as const;
type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

export interface CsvFormat {
  language: Language;
  decimalSeparator: DecimalSeparator;
}

interface ExportItem {
  label: string;
  icon: IconType;
  request: (format: CsvFormat) => Promise<{ response: Response }>;
}

interface ExportMenuProps extends Pick<ButtonProps, 'variant'> {
  label: string;
  items: ExportItem[];
}

/** Offers downloads, and remembers the number format of CSV files. */
export function ExportMenu({ label, variant, items }: ExportMenuProps): ReactNode {
  const { t, i18n } = useTranslation('reports');
  const { locale } = useFormat();
  const [isExporting, setIsExporting] = useState(false);
  const [chosenSeparator, setChosenSeparator] = useLocalStorage<DecimalSeparator | undefined>({
    key: 'csvDecimalSeparator',
  });
  const decimalSeparator =
    chosenSeparator ?? (getDecimalSeparator(locale) === ',' ? 'comma' : 'point');

  function downloadExport({ request }: ExportItem): void {
    setIsExporting(true);
    request({ language: i18n.language as Language, decimalSeparator })
      .then(({ response }) => saveResponse(response))
      .catch(notifyError)
      .finally(() => setIsExporting(false));
  }

  return (
    <Menu position="bottom-end" width={300}>
      <Menu.Target>
        <Button
          variant={variant}
          leftSection={<IoDownloadOutline size={18} aria-hidden />}
          loading={isExporting}
        >
          {label}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {items.map((item) => (
          <Menu.Item
            key={item.label}
            leftSection={<item.icon size={18} aria-hidden />}
            onClick={() => downloadExport(item)}
          >
            {item.label}
          </Menu.Item>
        ))}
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
