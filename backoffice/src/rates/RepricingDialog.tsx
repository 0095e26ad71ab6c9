import { Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import { ConfirmDialog } from '../common/records/ConfirmDialog';
import { useQuestion, type OpenQuestion } from '../common/records/useQuestion';
import { StatCard } from '../common/StatCard';
import { useFormat } from '../common/useFormat';
import { RateSummary } from './RateSummary';

type Preview = Schemas['RepricingResult'] & Partial<Schemas['RatePreview']>;

function RepricingDialog({ subject, ...handlers }: OpenQuestion<Preview>): ReactNode {
  const { t } = useTranslation(['rates', 'common']);
  const format = useFormat();
  const { changedEntryCount: count, amounts, overridingRates = [] } = subject;
  const hasChanges = count > 0;
  return (
    <ConfirmDialog
      title={hasChanges ? t('preview.title', { count }) : t('preview.noChangeTitle')}
      confirmLabel={hasChanges ? t('preview.confirm') : t('common:actions.save')}
      {...handlers}
    >
      {hasChanges && <Text size="sm">{t('preview.description')}</Text>}
      {amounts.map(({ currency, amountBefore, amountAfter }) => (
        <Group key={currency} gap="sm">
          <StatCard
            label={t('preview.before')}
            caption={currency}
            value={format.money(amountBefore, currency)}
          />
          <StatCard
            label={t('preview.after')}
            caption={currency}
            value={format.money(amountAfter, currency)}
            isHighlighted
          />
        </Group>
      ))}
      {overridingRates.length > 0 && (
        <Stack gap={8}>
          <Text size="sm">{t('preview.overriding', { count: overridingRates.length })}</Text>
          {overridingRates.map((rate) => (
            <RateSummary key={rate.id} rate={rate} />
          ))}
        </Stack>
      )}
    </ConfirmDialog>
  );
}

type ConfirmRepricing = (previewRequest: Promise<{ data?: Preview }>) => Promise<boolean>;

/** Returns the dialog to render, and a function that asks only if the preview reports something. */
export function useRepricingDialog(): [ReactNode, ConfirmRepricing] {
  const [question, ask] = useQuestion<Preview>();

  const confirm: ConfirmRepricing = async (previewRequest) => {
    const { data: preview } = await previewRequest;
    return preview?.changedEntryCount || preview?.overridingRates?.length ? ask(preview) : true;
  };

  return [question && <RepricingDialog {...question} />, confirm];
}
