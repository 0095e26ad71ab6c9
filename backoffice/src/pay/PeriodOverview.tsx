import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import { Banner } from '../common/Banner';
import { ReviewBanner } from '../common/records/ReviewBanner';
import { StatCard, StatGrid } from '../common/StatCard';
import { useFormat } from '../common/useFormat';
import { getReportPath } from '../reports/filters';
import { listUsedParts, type PeriodPanelProps } from './pay-api';

const SECONDS_PER_HOUR = 3600;

function TotalCards({ total }: { total: Schemas['PayTotal'] }): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const hours = Math.round(total.paidSeconds / SECONDS_PER_HOUR);
  const captions = [
    t('workerCount', { count: total.workerCount }),
    hours > 0 && t('hourCount', { count: hours }),
  ];
  const hasCommission = Number(total.commission) !== 0;
  // Four cards fit a row; the table has every part.
  const parts = listUsedParts([total]).slice(0, hasCommission ? 2 : 3);
  return (
    <StatGrid>
      <StatCard
        isHighlighted
        label={t('figures.pay')}
        value={format.money(total.pay, total.currency)}
        caption={captions.filter(Boolean).join(' · ')}
      />
      {parts.map((part) => (
        <StatCard
          key={part}
          label={t(`figures.${part}`)}
          value={format.money(total[part], total.currency)}
          caption={t(`captions.${part}`)}
        />
      ))}
      {hasCommission && (
        <StatCard
          label={t('figures.cost')}
          value={format.money(total.cost, total.currency)}
          caption={t('captions.cost', { amount: format.money(total.commission, total.currency) })}
        />
      )}
    </StatGrid>
  );
}

/** What would be paid wrongly, or cannot be paid, if the period closed as it is. */
export function PayWarnings({ period, summary }: PeriodPanelProps): ReactNode {
  const { t } = useTranslation('pay');
  const unpricedRows = period.closedAt ? [] : summary.workers.filter((row) => row.hasUnpricedWork);
  const unpricedWorkerCount = new Set(unpricedRows.map(({ workerId }) => workerId)).size;
  const { dateFrom, dateTo } = period;
  const { negativePayWorkerCount, otherCurrencyWorkerCount } = summary;
  return (
    <>
      {unpricedWorkerCount > 0 && (
        <ReviewBanner
          tone="warning"
          path={getReportPath({ dateFrom, dateTo, view: 'entries', kind: 'unpriced' })}
        >
          {t('warnings.unpriced', { count: unpricedWorkerCount })}
        </ReviewBanner>
      )}
      {negativePayWorkerCount > 0 && (
        <Banner tone="warning">{t('warnings.negative', { count: negativePayWorkerCount })}</Banner>
      )}
      {otherCurrencyWorkerCount > 0 && (
        <Banner tone="warning">
          {t('warnings.otherCurrency', { count: otherCurrencyWorkerCount })}
        </Banner>
      )}
    </>
  );
}

export function PeriodOverview({ period, summary }: PeriodPanelProps): ReactNode {
  return (
    <>
      {summary.totals.map((total) => (
        <TotalCards key={total.currency} total={total} />
      ))}
      <PayWarnings period={period} summary={summary} />
    </>
  );
}
