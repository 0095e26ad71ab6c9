import { Select, type SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const CURRENCIES = Intl.supportedValuesOf('currency');

/** The currency code beside an amount's input. */
export function CurrencySelect(props: SelectProps): ReactNode {
  const { t } = useTranslation('rates');
  return (
    <Select
      w={120}
      label={t('currency')}
      data={CURRENCIES}
      searchable
      allowDeselect={false}
      {...props}
    />
  );
}
