import { Button, NumberInput, SimpleGrid, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '../api/client';
import { notifySuccess } from '../common/notifications';
import { DateField } from '../common/records/DateField';
import { showFieldErrors } from '../common/records/field-errors';
import { RecordForm } from '../common/records/RecordForm';
import { useFormat } from '../common/useFormat';
import { WorkerSelect } from '../workers/WorkerSelect';
import type { DayKey } from './worked-day';

const MINUTES_PER_DAY = 24 * 60;
const INTEGER_PROPS = { allowDecimal: false, allowNegative: false, hideControls: true };

/** A NumberInput holds '' while it is empty. */
type HoursValues = DayKey &
  Record<'hours' | 'minutes' | 'restMinutes', number | ''> & { reason: string };

interface HoursFormProps {
  /** The days that all get the same hours. Without it, the form asks for a worker and a date. */
  days?: DayKey[];
  current?: Schemas['WorkedDay'];
  onSaved: () => void;
  onCancel: () => void;
  header?: ReactNode;
  footer?: ReactNode;
}

const getPaidMinutes = ({ hours, minutes }: HoursValues) => Number(hours) * 60 + Number(minutes);

function getInitialValues(current: HoursFormProps['current'], today: string): HoursValues {
  const paidMinutes = Math.round((current?.paidSeconds ?? 0) / 60);
  return {
    workerId: '',
    workDate: today,
    hours: paidMinutes > 0 ? Math.floor(paidMinutes / 60) : '',
    minutes: paidMinutes % 60,
    restMinutes: Math.round((current?.restSeconds ?? 0) / 60),
    reason: '',
  };
}

export function HoursForm({
  days,
  current,
  onSaved,
  onCancel,
  header,
  footer,
}: HoursFormProps): ReactNode {
  const { t } = useTranslation(['hours', 'records']);
  const required = t('records:fieldErrors.missing');
  const form = useForm<HoursValues>({
    initialValues: getInitialValues(current, useFormat().getToday()),
    // The request holds seconds, so the server's errors cannot name these inputs.
    validate: (values) => ({
      workerId: !days && !values.workerId ? required : null,
      hours:
        values.hours === ''
          ? required
          : getPaidMinutes(values) > MINUTES_PER_DAY && t('form.tooLong'),
      restMinutes: Number(values.restMinutes) > getPaidMinutes(values) && t('form.tooMuchRest'),
    }),
  });
  const mutation = api.useMutation('post', '/admin/hours/corrections', {
    onError: (error) => showFieldErrors(form, error),
    onSuccess() {
      form.resetDirty();
      notifySuccess(t('form.saved'));
      onSaved();
    },
  });

  function save(paidSeconds: number | null, restSeconds: number): void {
    const { reason, ...values } = form.getValues();
    const keys = (days ?? [values]).map(({ workerId, workDate }) => ({ workerId, workDate }));
    mutation.mutate({
      body: { reason, days: keys.map((key) => ({ ...key, paidSeconds, restSeconds })) },
    });
  }

  const editor = {
    form,
    submit: form.onSubmit((values) =>
      save(getPaidMinutes(values) * 60, Number(values.restMinutes) * 60),
    ),
    isSaving: mutation.isPending,
    error: mutation.error,
    reload: mutation.reset,
    isReloaded: false,
  };
  return (
    <RecordForm editor={editor} onCancel={onCancel}>
      {header}
      {!days && (
        <>
          <WorkerSelect label={t('worker')} data-autofocus {...form.getInputProps('workerId')} />
          <DateField
            label={t('date')}
            description={t('form.replaces')}
            {...form.getInputProps('workDate')}
          />
        </>
      )}
      <SimpleGrid cols={2}>
        <NumberInput
          label={t('paid')}
          data-autofocus={days && true}
          {...INTEGER_PROPS}
          {...form.getInputProps('hours')}
        />
        <NumberInput
          label={t('form.minutes')}
          {...INTEGER_PROPS}
          {...form.getInputProps('minutes')}
        />
      </SimpleGrid>
      <NumberInput
        label={t('form.restMinutes')}
        description={t('form.restHint')}
        {...INTEGER_PROPS}
        {...form.getInputProps('restMinutes')}
      />
      <TextInput
        label={t('form.reason')}
        description={t('form.reasonHint')}
        {...form.getInputProps('reason')}
      />
      {current?.isCorrected && (
        <Button variant="default" disabled={mutation.isPending} onClick={() => save(null, 0)}>
          {t('form.undo')}
        </Button>
      )}
      {footer}
    </RecordForm>
  );
}
