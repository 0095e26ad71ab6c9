import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listDates, type DateRange } from '../common/date-range';
import { useFormat } from '../common/useFormat';
import { MeasureChartCard } from './MeasureChartCard';
import { useMeasures, type Measure } from './useMeasures';
import type { YieldReport } from './useYieldReport';

interface DailyChartProps {
  /** A report grouped by day. */
  report: YieldReport;
  range: DateRange;
  onSelectDay: (date: string) => void;
}

const MAXIMUM_DAY_COUNT = 731;
const MAXIMUM_DAY_COUNT_WITHOUT_MONTH = 31;

export function DailyChart({ report, range, onSelectDay }: DailyChartProps): ReactNode {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const { amounts, quantities, entryCount } = useMeasures(report);
  const measures = [...amounts, ...quantities, entryCount];
  const recordedMeasure = measures.find(({ getValue }) => getValue(report.totals) !== undefined);
  const dates = listDates(range, MAXIMUM_DAY_COUNT);
  const month = dates.length > MAXIMUM_DAY_COUNT_WITHOUT_MONTH ? 'short' : undefined;

  function getData(measure: Measure) {
    const values = new Map(report.groups.map((group) => [group.key, measure.getValue(group)]));
    return dates.map((key) => ({ key, value: values.get(key) ?? '0' }));
  }

  return (
    <MeasureChartCard
      measures={measures}
      defaultMeasure={recordedMeasure ?? entryCount}
      getTitle={({ label }) => t('chart.title', { measure: label })}
      getData={getData}
      formatTick={(date) => format.date(date, { day: 'numeric', month })}
      formatKey={format.day}
      onSelect={onSelectDay}
    />
  );
}
