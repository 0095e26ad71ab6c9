import { Anchor, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import type { Schemas } from '../api/client';
import { ApiError } from '../api/errors';
import { Banner } from '../common/Banner';
import { CurrencySelect } from '../common/records/CurrencySelect';
import { DateField } from '../common/records/DateField';
import { trimDecimal } from '../common/records/decimal-text';
import { DecimalInput } from '../common/records/DecimalInput';
import { NamedRecordSelect } from '../common/records/NamedRecordSelect';
import { useRecord } from '../common/records/record-api';
import type { RecordFormProps } from '../common/records/RecordDrawer';
import { RecordForm } from '../common/records/RecordForm';
import { useRecordForm } from '../common/records/useRecordForm';
import { useAccount } from '../common/useAccount';
import { useFormat } from '../common/useFormat';
import { useUrlParameters } from '../common/useUrlParameters';
import type { PriceChangeValues } from './PriceChangeForm';
import { useRateSave } from './useRateSave';
import { useRateText, type Rate } from './useRateText';

function getOverlappingRate(error: unknown): Rate | undefined {
  if (!(error instanceof ApiError) || error.code !== 'rate_overlap') return undefined;
  return (error.body as Schemas['RateOverlapResponse']).otherRate;
}

interface OverlapBannerProps {
  rate: Rate;
  typedValues: PriceChangeValues;
  onFollowLink: () => void;
}

/** The link carries `typedValues` to the other rate's price change. */
function OverlapBanner({ rate, typedValues, onFollowLink }: OverlapBannerProps): ReactNode {
  const { t } = useTranslation('rates');
  const { getPrice, getDates } = useRateText();
  return (
    <Banner tone="danger">
      {t('overlap.description', { price: getPrice(rate), dates: getDates(rate) })}{' '}
      <Anchor
        component={Link}
        to={`/rates/${rate.id}/price`}
        state={{ typedValues }}
        onClick={onFollowLink}
        c="inherit"
        underline="always"
      >
        {t('overlap.action')}
      </Anchor>
    </Banner>
  );
}

/** A new rate starts from the URL's `taskId`, `contractorId`, `fieldId`, `date` and `validTo`. */
function useValueGetter() {
  const [parameters] = useUrlParameters();
  const { currency } = useAccount().company;
  const today = useFormat().getToday();
  return (rate: Rate | undefined) => {
    const {
      taskId = null,
      contractorId = null,
      fieldId = null,
      validTo = null,
    } = rate ?? parameters;
    return {
      taskId,
      contractorId,
      fieldId,
      pricePerUnit: trimDecimal(rate?.pricePerUnit),
      currency: rate?.currency ?? currency,
      validFrom: rate?.validFrom ?? parameters.date ?? today,
      validTo,
    };
  };
}

export function RateForm({ path, record, onClose }: RecordFormProps<'/admin/rates'>): ReactNode {
  const { t } = useTranslation('rates');
  const [dialog, saveRate] = useRateSave();
  const editor = useRecordForm({
    path,
    record,
    getValues: useValueGetter(),
    save: saveRate,
    onSaved: onClose,
  });
  const { getInputProps, getInitialValues, values } = editor.form;
  const { data: task } = useRecord('/admin/tasks', values.taskId);
  const overlappingRate = getOverlappingRate(editor.error);
  const hasInitialTask = getInitialValues().taskId !== null;

  return (
    <RecordForm
      editor={editor}
      onCancel={onClose}
      failure={
        overlappingRate && (
          <OverlapBanner
            rate={overlappingRate}
            typedValues={{ pricePerUnit: values.pricePerUnit, validFrom: values.validFrom }}
            onFollowLink={() => editor.form.resetDirty()}
          />
        )
      }
    >
      {record && <Banner tone="info">{t('editHint')}</Banner>}
      <NamedRecordSelect
        kind="task"
        disabled={record !== undefined}
        data-autofocus={!hasInitialTask || undefined}
        {...getInputProps('taskId')}
      />
      <Group align="flex-start" gap="sm">
        <DecimalInput
          flex={1}
          label={t('price')}
          suffix={task && `/ ${task.unitName}`}
          data-autofocus={hasInitialTask || undefined}
          {...getInputProps('pricePerUnit')}
        />
        <CurrencySelect {...getInputProps('currency')} />
      </Group>
      <NamedRecordSelect
        kind="contractor"
        description={t('contractorHint')}
        placeholder={t('allWorkers')}
        clearable
        {...getInputProps('contractorId')}
      />
      <NamedRecordSelect
        kind="field"
        placeholder={t('allFields')}
        clearable
        {...getInputProps('fieldId')}
      />
      <Group grow align="flex-start" gap="sm">
        <DateField label={t('validFrom')} {...getInputProps('validFrom')} />
        <DateField
          label={t('validTo')}
          placeholder={t('noEnd')}
          clearable
          {...getInputProps('validTo')}
        />
      </Group>
      {dialog}
    </RecordForm>
  );
}
