import { Box } from '@mantine/core';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../common/Card';
import type { ColumnChartProps } from '../common/ColumnChart';
import { SegmentedPills } from '../common/SegmentedPills';
import type { Measure } from './useMeasures';

// The chart library is a third of the scripts, and the page's figures must not wait for it.
const ColumnChart = lazy(async () => ({
  default: (await import('../common/ColumnChart')).ColumnChart,
}));

interface MeasureChartCardProps extends Omit<ColumnChartProps, 'title' | 'data' | 'formatValue'> {
  measures: Measure[];
  defaultMeasure: Measure;
  getTitle: (measure: Measure) => string;
  getData: (measure: Measure) => ColumnChartProps['data'];
}

/** Charts the one of `measures` that the user picks. */
export function MeasureChartCard(props: MeasureChartCardProps): ReactNode {
  const { measures, defaultMeasure, getTitle, getData, ...chartProps } = props;
  const { t } = useTranslation('reports');
  const [measureId, setMeasureId] = useState<string>();
  const measure = measures.find(({ id }) => id === measureId) ?? defaultMeasure;
  const title = getTitle(measure);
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
      <Box h="clamp(140px, 18dvh, 220px)">
        <Suspense>
          <ColumnChart
            {...chartProps}
            title={title}
            data={getData(measure)}
            formatValue={measure.formatValue}
          />
        </Suspense>
      </Box>
    </Card>
  );
}
