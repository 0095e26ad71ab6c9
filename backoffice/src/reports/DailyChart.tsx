import { BarChart } from '@mantine/charts';
import { Paper, Text } from '@mantine/core';
import { colors } from '@yieldband/shared/tokens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../common/Card';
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

function DayTooltip({ date, valueLabel }: { date: string; valueLabel: string }): ReactNode {
  const format = useFormat();
  return (
    <Paper bg={colors.surfaceInverse} c={colors.textInverse} px="sm" py={6}>
      <Text size="xs">
        {format.date(date, { weekday: 'short', day: 'numeric', month: 'short' })}
      </Text>
      <Text fw={700}>{valueLabel}</Text>
    </Paper>
  );
}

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
  const tickFormat = new Intl.NumberFormat(format.locale, { notation: 'compact' });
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
      <BarChart
        h="clamp(140px, 18dvh, 220px)"
        data={dates.map((date) => ({ date, value: Number(values.get(date) ?? 0) }))}
        dataKey="date"
        series={[{ name: 'value', color: colors.primary }]}
        maxBarWidth={60}
        strokeDasharray={0}
        tickLine="none"
        gridColor={colors.border}
        textColor={colors.textMuted}
        barProps={{ radius: [6, 6, 2, 2], cursor: 'pointer' }}
        barChartProps={{
          title,
          barCategoryGap: '14%',
          onClick: ({ activeLabel }) => activeLabel && onSelectDay(String(activeLabel)),
        }}
        xAxisProps={{
          height: 24,
          tickFormatter: (date) => format.date(date, { day: 'numeric', month }),
        }}
        yAxisProps={{ width: 48, tickCount: 3, tickFormatter: tickFormat.format }}
        tooltipProps={{
          cursor: { fill: colors.surfaceMuted, radius: 8 },
          content: ({ label }) =>
            typeof label === 'string' && (
              <DayTooltip date={label} valueLabel={measure.formatValue(values.get(label) ?? '0')} />
            ),
        }}
      />
    </Card>
  );
}
