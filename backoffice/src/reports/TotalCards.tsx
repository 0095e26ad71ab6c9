import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatCard, StatGrid } from '../common/StatCard';
import type { ReportFilters } from './filters';
import { useMeasures, type Measure } from './useMeasures';
import { useYieldReport, type YieldReport } from './useYieldReport';

interface TotalCardsProps {
  report: YieldReport;
  filters: ReportFilters;
}

/** Returns the groups that have a figure in `measure`. */
function filterGroups(report: YieldReport | undefined, measure: Measure) {
  return report?.groups.filter((group) => Number(measure.getValue(group)) > 0) ?? [];
}

/** One card per currency and unit. Captions name the workers or days paid, and the tasks done. */
export function TotalCards({ report, filters }: TotalCardsProps): ReactNode {
  const { t } = useTranslation('reports');
  const { amounts, quantities, entryCount } = useMeasures(report);
  const countedGrouping = filters.workerId ? 'day' : 'worker';
  const countedReport = useYieldReport(filters, countedGrouping).data;
  const taskReport = useYieldReport(filters, 'task').data;
  const { totals } = report;

  const getCardProps = ({ label, getValue, formatValue }: Measure) => ({
    label,
    value: formatValue(getValue(totals) ?? '0'),
  });

  return (
    <StatGrid>
      {amounts.map((measure) => (
        <StatCard
          key={measure.id}
          {...getCardProps(measure)}
          caption={
            countedReport &&
            t(`${countedGrouping}Count`, {
              count: filterGroups(countedReport, amounts.length > 1 ? measure : entryCount).length,
            })
          }
          isHighlighted
        />
      ))}
      {quantities.map((measure) => (
        <StatCard
          key={measure.id}
          {...getCardProps(measure)}
          caption={filterGroups(taskReport, measure)
            .map(({ name }) => name)
            .join(', ')}
        />
      ))}
      <StatCard
        {...getCardProps(entryCount)}
        caption={
          totals.excludedEntryCount > 0
            ? [
                totals.voidedEntryCount > 0 && t('voidedShort', { count: totals.voidedEntryCount }),
                t('excludedCount', { count: totals.excludedEntryCount }),
              ]
                .filter(Boolean)
                .join(', ')
            : t('voidedCount', { count: totals.voidedEntryCount })
        }
      />
    </StatGrid>
  );
}
