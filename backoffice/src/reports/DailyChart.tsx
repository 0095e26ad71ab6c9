import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../common/Card';
import { ColumnChart } from '../common/ColumnChart';
import { listDates, type DateRange } from '../common/date-range';
import { SegmentedPills } from '../common/SegmentedPills';
import { useFormat } from '../common/useFormat';
import { useMeasures } from './useMeasures';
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
  const [measureId, setMeasureId] = useState<string>();
  const measures = [...amounts, ...quantities, entryCount];
  const measure =
    measures.find(({ id }) => id === measureId) ??
    measures.find(({ getValue }) => getValue(report.totals) !== undefined) ??
    entryCount;

  const values = new Map(report.groups.map((group) => [group.key, measure.getValue(group)]));
  const dates = listDates(range, MAXIMUM_DAY_COUNT);
  const month = dates.length > MAXIMUM_DAY_COUNT_WITHOUT_MONTH ? 'short' : undefined;
  const title = t('chart.title', { measure: measure.label });

  return (
    <Card
      title={title}
      actions={
        <SegmentedPills
          label={t('chart.measure')}
          options={measures.map(({ id, label }) => ({ value: id, label }))}
          value={measure.id}
          onChange={setMeasureId}
        />
      }
    >
      <ColumnChart
        title={title}
        data={dates.map((key) => ({ key, value: values.get(key) ?? '0' }))}
        formatTick={(date) => format.date(date, { day: 'numeric', month })}
        formatKey={(date) =>
          format.date(date, { weekday: 'short', day: 'numeric', month: 'short' })
        }
        formatValue={measure.formatValue}
        onSelect={onSelectDay}
      />
    </Card>
  );
}
