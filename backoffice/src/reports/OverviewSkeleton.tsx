import { SimpleGrid, Skeleton, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const CARD_COUNT = 4;

export function OverviewSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack role="status" aria-label={t('states.loading')}>
      <SimpleGrid cols={CARD_COUNT} spacing={16}>
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <Skeleton key={index} height={106} radius="lg" />
        ))}
      </SimpleGrid>
      <Skeleton height={220} radius="lg" />
      <Skeleton height={280} radius="lg" />
    </Stack>
  );
}
