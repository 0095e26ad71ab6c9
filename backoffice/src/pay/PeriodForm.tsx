import { Group, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { fetchClient } from '../api/client';
import type { DateRange } from '../common/date-range';
import { DateField } from '../common/records/DateField';
import { showFieldErrors } from '../common/records/field-errors';
import { FormDrawer } from '../common/records/FormDrawer';
import { RecordForm } from '../common/records/RecordForm';

interface PeriodFormProps {
  /** Undefined for a new period. */
  id?: string;
  dates: DateRange;
  onClose: () => void;
}

function savePeriod(id: string | undefined, body: DateRange) {
  return id
    ? fetchClient.PUT('/admin/pay-periods/{id}', { params: { path: { id } }, body })
    : fetchClient.POST('/admin/pay-periods', { body });
}

export function PeriodForm({ id, dates, onClose }: PeriodFormProps): ReactNode {
  const { t } = useTranslation('pay');
  const navigate = useNavigate();
  const form = useForm({ initialValues: { dateFrom: dates.dateFrom, dateTo: dates.dateTo } });
  const mutation = useMutation({
    mutationFn: (values: DateRange) => savePeriod(id, values),
    onError: (error) => showFieldErrors(form, error),
    onSuccess({ data }) {
      form.resetDirty();
      void navigate(`/pay/${data?.id}`, { replace: true });
    },
  });
  const editor = {
    form,
    submit: form.onSubmit((values) => mutation.mutate(values)),
    isSaving: mutation.isPending,
    error: mutation.error,
    reload: mutation.reset,
    isReloaded: false,
  };

  return (
    <FormDrawer title={t(id ? 'period.changeDates' : 'periods.add')} onClose={onClose}>
      <RecordForm editor={editor} onCancel={onClose}>
        <Group grow align="flex-start" gap="sm">
          <DateField label={t('firstDay')} data-autofocus {...form.getInputProps('dateFrom')} />
          <DateField label={t('lastDay')} {...form.getInputProps('dateTo')} />
        </Group>
        <Text size="sm" c="dimmed">
          {t('periods.formHint')}
        </Text>
      </RecordForm>
    </FormDrawer>
  );
}
