import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import { useFormat } from '../common/useFormat';
import { MeasureChartCard } from '../reports/MeasureChartCard';
import { useMeasures, type Measure } from '../reports/useMeasures';
import type { YieldReport } from '../reports/useYieldReport';
import { listHours } from './hours';

interface HourlyChartProps {
  /** The day's report, which names the units. */
  report: YieldReport;
  hours: Schemas['HourlyYield'][];
}

export function HourlyChart({ report, hours }: HourlyChartProps): ReactNode {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const { quantities, entryCount } = useMeasures(report);
  const hourStarts = listHours(hours.map((row) => row.startsAt));

  function getValue(measure: Measure, startsAt: string): string {
    const rows = hours.filter((row) => row.startsAt === startsAt);
    const count = rows.reduce((sum, row) => sum + row.entryCount, 0);
    return measure.getValue({ entryCount: count, amounts: [], quantities: rows }) ?? '0';
  }

  return (
    <MeasureChartCard
      measures={[...quantities, entryCount]}
      defaultMeasure={quantities[0] ?? entryCount}
      getTitle={({ label }) => t('chartTitle', { measure: label })}
      getData={(measure) => hourStarts.map((key) => ({ key, value: getValue(measure, key) }))}
      formatTick={format.time}
      formatKey={format.time}
    />
  );
}
