import { Group, Radio, Stack, Switch } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../common/Banner';
import { CurrencySelect } from '../common/records/CurrencySelect';
import { DateField } from '../common/records/DateField';
import { trimDecimal } from '../common/records/decimal-text';
import { DecimalInput } from '../common/records/DecimalInput';
import type { RecordFormProps } from '../common/records/RecordDrawer';
import { RecordForm } from '../common/records/RecordForm';
import { useRecordForm } from '../common/records/useRecordForm';
import { useAccount } from '../common/useAccount';
import { useFormat } from '../common/useFormat';
import { TermsCard } from './TermsCard';

const TEST_BASES = ['day', 'period'] as const;

function WageRuleForm({ path, record, onClose }: RecordFormProps<'/admin/wage-rules'>): ReactNode {
  const { t } = useTranslation('pay');
  const { currency, usesCrewClock } = useAccount().company;
  const today = useFormat().getToday();
  const editor = useRecordForm({
    path,
    record,
    getValues: (rule) => ({
      hourlyMinimum: trimDecimal(rule?.hourlyMinimum),
      currency: rule?.currency ?? currency,
      validFrom: rule?.validFrom ?? today,
      testBasis: rule?.testBasis ?? 'day',
      paysRestBreaks: rule?.paysRestBreaks ?? false,
    }),
    onSaved: onClose,
  });
  const { getInputProps } = editor.form;
  return (
    <RecordForm editor={editor} onCancel={onClose}>
      {record && <Banner tone="info">{t('terms.editHint')}</Banner>}
      {!usesCrewClock && <Banner tone="warning">{t('wageRules.needsHours')}</Banner>}
      <Group align="flex-start" gap="sm">
        <DecimalInput
          flex={1}
          label={t('wageRules.hourlyMinimum')}
          data-autofocus
          {...getInputProps('hourlyMinimum')}
        />
        <CurrencySelect {...getInputProps('currency')} />
      </Group>
      <DateField
        label={t('firstDay')}
        description={t('terms.dateHint')}
        {...getInputProps('validFrom')}
      />
      <Radio.Group label={t('wageRules.testBasis')} {...getInputProps('testBasis')}>
        <Stack gap="sm" mt={4}>
          {TEST_BASES.map((basis) => (
            <Radio
              key={basis}
              value={basis}
              label={t(`wageRules.bases.${basis}`)}
              description={t(`wageRules.bases.${basis}Hint`)}
            />
          ))}
        </Stack>
      </Radio.Group>
      <Switch
        label={t('wageRules.paysRestBreaks')}
        description={t('wageRules.restHint')}
        {...getInputProps('paysRestBreaks', { type: 'checkbox' })}
      />
    </RecordForm>
  );
}

export function WageRulesCard(): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  return (
    <TermsCard
      path="/admin/wage-rules"
      texts={t('wageRules', { returnObjects: true })}
      Form={WageRuleForm}
      describe={(rule) => ({
        title: t('perHour', { rate: format.money(rule.hourlyMinimum, rule.currency) }),
        caption: [
          t('terms.from', { date: format.date(rule.validFrom) }),
          t(`wageRules.bases.${rule.testBasis}`),
          rule.paysRestBreaks && t('wageRules.restSummary'),
        ]
          .filter(Boolean)
          .join(' · '),
      })}
    />
  );
}
