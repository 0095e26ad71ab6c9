import { Button, Divider, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { fetchClient } from '../api/client';
import { translateError } from '../api/errors';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { PageHeader } from '../common/PageHeader';
import { DateField } from '../common/records/DateField';
import { NamedRecordSelect } from '../common/records/NamedRecordSelect';
import { useRecord } from '../common/records/record-api';
import { UnsavedChangesGuard } from '../common/records/UnsavedChangesGuard';
import { useFormat } from '../common/useFormat';
import { ReasonInput } from './ReasonInput';
import {
  buildOfficeEntries,
  createBlankRow,
  findMissingValues,
  listFilledRows,
  type TallyForm,
  type TallyValues,
} from './tally';
import { TallyRowInputs } from './TallyRowInputs';
import { useCorrectionForm } from './useCorrectionForm';
import { WORK_KINDS } from './work-kinds';

function WorkCard({ form }: { form: TallyForm }): ReactNode {
  const { t } = useTranslation(['corrections', 'reports']);
  const today = useFormat().getToday();
  return (
    <Card title={t('tally.work')}>
      <SimpleGrid cols={{ base: 2, lg: 4 }} mb="md">
        <DateField
          label={t('reports:columns.day')}
          maxDate={today}
          {...form.getInputProps('date')}
        />
        {WORK_KINDS.map((kind) => (
          <NamedRecordSelect key={kind} kind={kind} {...form.getInputProps(`${kind}Id`)} />
        ))}
      </SimpleGrid>
      <ReasonInput placeholder={t('tally.reasonExample')} {...form.getInputProps('reason')} />
    </Card>
  );
}

/** The sum is only for checking against the paper, so a float will do. */
function TallyTotal({ values, unitName }: { values: TallyValues; unitName?: string }): ReactNode {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const rows = listFilledRows(values);
  const total = rows.reduce((sum, { quantity }) => sum + (Number(quantity) || 0), 0);
  return (
    <Text fw={600} flex={1} role="status">
      {t('entryCount', { count: rows.length })} ·{' '}
      {total.toLocaleString(format.locale, { maximumFractionDigits: 3 })} {unitName}
    </Text>
  );
}

/** It is not a <form>, so that Enter never saves a sheet that is half typed. */
export function TallyPage(): ReactNode {
  const { t } = useTranslation('corrections');
  const navigate = useNavigate();
  const { form, submit, isPending, error } = useCorrectionForm<TallyValues>({
    initialValues: {
      date: useFormat().getToday(),
      taskId: null,
      fieldId: null,
      costCenterId: null,
      reason: '',
      entries: [createBlankRow()],
    },
    validate: findMissingValues,
    send: (values) =>
      fetchClient.POST('/admin/corrections/additions', {
        body: {
          requestId: values.requestId,
          reason: values.reason,
          entries: buildOfficeEntries(values),
        },
      }),
    successMessage: t('tally.done'),
    onSaved: (correctionId) => void navigate(`/corrections/${correctionId}`, { replace: true }),
  });
  const unitName = useRecord('/admin/tasks', form.values.taskId).data?.unitName;

  return (
    <>
      <PageHeader title={t('tally.title')} description={t('tally.description')} backPath="/yield" />
      <WorkCard form={form} />
      <Card title={t('tally.rows')}>
        <Stack gap="xs">
          {form.values.entries.map(({ key }, index) => (
            <TallyRowInputs key={key} form={form} index={index} unitName={unitName} />
          ))}
          <Divider my={4} color="var(--color-border)" />
          {Boolean(error) && <Banner tone="danger">{translateError(error)}</Banner>}
          <Group>
            <TallyTotal values={form.values} unitName={unitName} />
            <Button variant="gradient" miw={120} loading={isPending} onClick={() => submit()}>
              {t('tally.save')}
            </Button>
          </Group>
        </Stack>
      </Card>
      <UnsavedChangesGuard isDirty={() => form.isDirty()} />
    </>
  );
}
