import { Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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

/** Returns today, or the nearest day on which `rate` is valid. */
function getDefaultDate({ validFrom, validTo }: Rate, today: string): string {
  if (today < validFrom) return validFrom;
  return validTo !== null && today > validTo ? validTo : today;
}

function PriceChangeInputs({ rate, onClose }: { rate: Rate; onClose: () => void }): ReactNode {
  const { t } = useTranslation('rates');
  const today = useFormat().getToday();
  const [dialog, confirm] = useRepricingDialog();
  const editor = useRecordForm({
    path: '/admin/rates',
    record: rate,
    getValues: () => ({ pricePerUnit: null, validFrom: getDefaultDate(rate, today) }),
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
      <Stack gap={6}>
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
