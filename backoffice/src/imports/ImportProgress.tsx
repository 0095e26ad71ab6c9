import { Progress, Stack, Text } from '@mantine/core';
import { useTimeout } from '@mantine/hooks';
import { colors } from '@yieldband/shared/tokens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../common/Banner';
import { Card } from '../common/Card';

const QUEUE_WARNING_DELAY_MS = 15_000;

export function ImportProgress({ readRowCount }: { readRowCount: number | null }): ReactNode {
  const { t } = useTranslation('imports');
  const [isOverdue, setIsOverdue] = useState(false);
  useTimeout(() => setIsOverdue(true), QUEUE_WARNING_DELAY_MS, { autoInvoke: true });
  const isQueued = readRowCount === null;
  return (
    <Card>
      <Stack py={56} maw={440} mx="auto" gap="sm">
        <Text fz={18} fw={700} ta="center">
          {t(isQueued ? 'progress.queued' : 'progress.reading')}
        </Text>
        {/* The number of rows is unknown until the last one has been read. */}
        <Progress value={100} animated color={colors.primary} radius="xl" aria-hidden />
        <Text role="status" size="sm" c="dimmed" ta="center">
          {readRowCount ? t('progress.rows', { count: readRowCount }) : t('progress.hint')}
        </Text>
        {isQueued && isOverdue && <Banner tone="warning">{t('progress.overdue')}</Banner>}
      </Stack>
    </Card>
  );
}
