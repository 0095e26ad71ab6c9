import { BarChart } from '@mantine/charts';
import { Paper, Text } from '@mantine/core';
import { colors } from '@yieldband/shared/tokens';
import type { ReactNode } from 'react';

import { useFormat } from './useFormat';

export interface ColumnChartProps {
  /** The chart's accessible name. */
  title: string;
  /** Each `value` is a decimal string. */
  data: { key: string; value: string }[];
  formatTick: (key: string) => string;
  /** Names a column in its tooltip. */
  formatKey: (key: string) => string;
  formatValue: (value: string) => string;
  onSelect?: (key: string) => void;
}

export function ColumnChart(props: ColumnChartProps): ReactNode {
  const { title, data, formatTick, formatKey, formatValue, onSelect } = props;
  const tickFormat = new Intl.NumberFormat(useFormat().locale, { notation: 'compact' });

  function renderTooltip({ label }: { label?: unknown }): ReactNode {
    const column = data.find(({ key }) => key === label);
    if (!column) return null;
    return (
      <Paper bg={colors.surfaceInverse} c={colors.textInverse} px="sm" py={8}>
        <Text size="xs">{formatKey(column.key)}</Text>
        <Text fw={700}>{formatValue(column.value)}</Text>
      </Paper>
    );
  }

  return (
    <BarChart
      h="100%"
      data={data.map(({ key, value }) => ({ label: key, value: Number(value) }))}
      dataKey="label"
      series={[{ name: 'value', color: colors.primary }]}
      maxBarWidth={60}
      strokeDasharray={0}
      tickLine="none"
      gridColor={colors.border}
      textColor={colors.textMuted}
      barProps={{ radius: [6, 6, 2, 2], cursor: onSelect && 'pointer' }}
      barChartProps={{
        title,
        barCategoryGap: '14%',
        margin: { top: 8, left: 12 },
        onClick: ({ activeLabel }) => activeLabel && onSelect?.(String(activeLabel)),
      }}
      xAxisProps={{ height: 24, tickFormatter: formatTick }}
      yAxisProps={{ width: 'auto', tickCount: 3, tickFormatter: tickFormat.format }}
      tooltipProps={{ cursor: { fill: colors.surfaceMuted, radius: 8 }, content: renderTooltip }}
    />
  );
}
