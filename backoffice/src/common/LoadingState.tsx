import { Center, Loader, Skeleton, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function LoadingState({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack role="status" aria-label={t('states.loading')} gap="md" py="sm">
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={28} radius="xl" />
      ))}
    </Stack>
  );
}

export function LoadingPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Center role="status" aria-label={t('states.loading')} h="100dvh">
      <Loader />
    </Center>
  );
}
