import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../common/Banner';
import { DateField } from '../common/records/DateField';
import { trimDecimal } from '../common/records/decimal-text';
import { DecimalInput } from '../common/records/DecimalInput';
import { NamedRecordSelect } from '../common/records/NamedRecordSelect';
import type { RecordFormProps } from '../common/records/RecordDrawer';
import { RecordForm } from '../common/records/RecordForm';
import { useRecordForm } from '../common/records/useRecordForm';
import { useFormat } from '../common/useFormat';
import { TermsCard } from './TermsCard';

function CommissionForm(props: RecordFormProps<'/admin/commissions'>): ReactNode {
  const { path, record, onClose } = props;
  const { t } = useTranslation('pay');
  const today = useFormat().getToday();
  const editor = useRecordForm({
    path,
    record,
    getValues: (commission) => ({
      contractorId: commission?.contractorId ?? null,
      percentage: trimDecimal(commission?.percentage),
      validFrom: commission?.validFrom ?? today,
    }),
    onSaved: onClose,
  });
  const { getInputProps } = editor.form;
  return (
    <RecordForm editor={editor} onCancel={onClose}>
      {record && <Banner tone="info">{t('terms.editHint')}</Banner>}
      <NamedRecordSelect kind="contractor" data-autofocus {...getInputProps('contractorId')} />
      <DecimalInput
        label={t('figures.commission')}
        description={t('commissions.percentageHint')}
        suffix="%"
        {...getInputProps('percentage')}
      />
      <DateField
        label={t('firstDay')}
        description={t('terms.dateHint')}
        {...getInputProps('validFrom')}
      />
    </RecordForm>
  );
}

export function CommissionsCard(): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  return (
    <TermsCard
      path="/admin/commissions"
      texts={t('commissions', { returnObjects: true })}
      Form={CommissionForm}
      describe={({ contractorName, percentage, validFrom }) => ({
        title: `${contractorName} · ${format.quantity(percentage, 0)}%`,
        caption: t('terms.from', { date: format.date(validFrom) }),
      })}
    />
  );
}
