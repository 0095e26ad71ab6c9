import { Group, SegmentedControl, TextInput } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { CurrencySelect } from '../common/records/CurrencySelect';
import { DateField } from '../common/records/DateField';
import { DecimalInput } from '../common/records/DecimalInput';
import { FormDrawer } from '../common/records/FormDrawer';
import { RecordForm } from '../common/records/RecordForm';
import { useRecordForm } from '../common/records/useRecordForm';
import { useAccount } from '../common/useAccount';
import { useFormat } from '../common/useFormat';
import { WorkerSelect } from '../workers/WorkerSelect';
import type { PayPeriod } from './pay-api';

const KINDS = ['bonus', 'other'] as const;

export function ExtraPayForm(props: { period: PayPeriod; onClose: () => void }): ReactNode {
  const { period, onClose } = props;
  const { t } = useTranslation('pay');
  const { currency } = useAccount().company;
  const today = useFormat().getToday();
  const isCurrent = period.dateFrom <= today && today <= period.dateTo;
  const [requestId] = useState(() => createUuid());
  const editor = useRecordForm({
    path: '/admin/extra-pay',
    record: undefined,
    getValues: () => ({
      requestId,
      kind: 'bonus',
      workerId: null,
      workDate: isCurrent ? today : period.dateTo,
      amount: null,
      currency,
      reason: '',
    }),
    onSaved: onClose,
  });
  const { getInputProps, values } = editor.form;

  return (
    <FormDrawer title={t('extraPay.add')} onClose={onClose}>
      <RecordForm editor={editor} onCancel={onClose}>
        <SegmentedControl
          aria-label={t('extraPay.kind')}
          data={KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
          withItemsBorders={false}
          {...getInputProps('kind')}
        />
        <WorkerSelect data-autofocus label={t('columns.worker')} {...getInputProps('workerId')} />
        <Group align="flex-start" gap="sm">
          <DecimalInput
            flex={1}
            label={t('columns.amount')}
            description={t(values.kind === 'bonus' ? 'extraPay.bonusHint' : 'extraPay.otherHint')}
            inputWrapperOrder={['label', 'input', 'error', 'description']}
            {...getInputProps('amount')}
          />
          <CurrencySelect {...getInputProps('currency')} />
        </Group>
        <DateField
          label={t('columns.date')}
          minDate={period.dateFrom}
          maxDate={period.dateTo}
          {...getInputProps('workDate')}
        />
        <TextInput
          label={t('columns.reason')}
          description={t('extraPay.reasonHint')}
          {...getInputProps('reason')}
        />
      </RecordForm>
    </FormDrawer>
  );
}
