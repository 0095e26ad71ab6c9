import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import { Card } from '../common/Card';
import { ColumnChart } from '../common/ColumnChart';
import { SegmentedPills } from '../common/SegmentedPills';
import { useFormat } from '../common/useFormat';
import { useMeasures } from '../reports/useMeasures';
import type { YieldReport } from '../reports/useYieldReport';
import { listHours } from './hours';

interface HourlyChartProps {
  /** The day's report, which names the units. */
  report: YieldReport;
  hours: Schemas['HourlyYield'][];
}

export function HourlyChart({ report, hours }: HourlyChartProps): ReactNode {
  const { t } = useTranslation(['dashboard', 'reports']);
  const format = useFormat();
  const { quantities, entryCount } = useMeasures(report);
  const [measureId, setMeasureId] = useState<string>();
  const measures = [...quantities, entryCount];
  const measure = measures.find(({ id }) => id === measureId) ?? quantities[0] ?? entryCount;
  const title = t('chartTitle', { measure: measure.label });

  function getValue(startsAt: string): string {
    const rows = hours.filter((row) => row.startsAt === startsAt);
    const count = rows.reduce((sum, row) => sum + row.entryCount, 0);
    return measure.getValue({ entryCount: count, amounts: [], quantities: rows }) ?? '0';
  }

  return (
    <Card
      title={title}
      actions={
        <SegmentedPills
          label={t('reports:chart.measure')}
          options={measures.map(({ id, label }) => ({ value: id, label }))}
          value={measure.id}
          onChange={setMeasureId}
        />
      }
    >
      <ColumnChart
        title={title}
        data={listHours(hours.map((row) => row.startsAt)).map((key) => ({
          key,
          value: getValue(key),
        }))}
        formatTick={format.time}
        formatKey={format.time}
        formatValue={measure.formatValue}
      />
    </Card>
  );
}
