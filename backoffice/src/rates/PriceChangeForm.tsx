import { Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';

import { fetchClient } from '../api/client';
import { DateField } from '../common/records/DateField';
import { DecimalInput } from '../common/records/DecimalInput';
import type { RecordFormProps } from '../common/records/RecordDrawer';
import { RecordForm } from '../common/records/RecordForm';
import { useRecordForm } from '../common/records/useRecordForm';
import { useFormat } from '../common/useFormat';
import { RateSummary } from './RateSummary';
import { useRepricingDialog } from './RepricingDialog';
import type { Rate } from './useRateText';

export interface PriceChangeValues {
  pricePerUnit: string | null;
  validFrom: string;
}

/** Returns `date`, or the nearest day on which `rate` is valid. */
function clampToValidity({ validFrom, validTo }: Rate, date: string): string {
  if (date < validFrom) return validFrom;
  return validTo !== null && date > validTo ? validTo : date;
}

function PriceChangeInputs({ rate, onClose }: { rate: Rate; onClose: () => void }): ReactNode {
  const { t } = useTranslation('rates');
  const today = useFormat().getToday();
  const typedValues: PriceChangeValues | undefined = useLocation().state?.typedValues;
  const [dialog, confirm] = useRepricingDialog();
  const editor = useRecordForm({
    path: '/admin/rates',
    record: rate,
    getValues: () => ({
      pricePerUnit: typedValues?.pricePerUnit ?? null,
      validFrom: clampToValidity(rate, typedValues?.validFrom ?? today),
    }),
    async save(values, saved) {
      const { id, updatedAt } = saved ?? rate;
      const body = { ...values, pricePerUnit: values.pricePerUnit ?? '', updatedAt };
      const request = { params: { path: { id } }, body };
      if (!(await confirm(fetchClient.POST('/admin/rates/{id}/price-change/preview', request))))
        return undefined;
      return (await fetchClient.POST('/admin/rates/{id}/price-change', request)).data;
    },
    onSaved: onClose,
  });
  const { getInputProps } = editor.form;

  return (
    <RecordForm editor={editor} onCancel={onClose}>
      <Stack gap={8}>
        <Text size="sm" fw={600}>
          {rate.taskName}
        </Text>
        <RateSummary rate={rate} />
      </Stack>
      <DecimalInput
        label={t('priceChange.price')}
        suffix={`${rate.currency} / ${rate.unitName}`}
        data-autofocus
        {...getInputProps('pricePerUnit')}
      />
      <DateField
        label={t('priceChange.date')}
        description={t('priceChange.dateHint')}
        minDate={rate.validFrom}
        maxDate={rate.validTo ?? undefined}
        {...getInputProps('validFrom')}
      />
      {dialog}
    </RecordForm>
  );
}

export function PriceChangeForm({ record, onClose }: RecordFormProps<'/admin/rates'>): ReactNode {
  return record && <PriceChangeInputs rate={record} onClose={onClose} />;
}
