import { Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { useRateText, type Rate } from './useRateText';

export function RateSummary({ rate }: { rate: Rate }): ReactNode {
  const { getPrice, getScope, getDates } = useRateText();
  return (
    <Group bg="var(--color-surface-muted)" c="black" bdrs="md" px="md" py="sm" wrap="nowrap">
      <Box flex={1}>
        <Text size="sm" fw={600}>
          {getScope(rate)}
        </Text>
        <Text size="xs" c="dimmed">
          {getDates(rate)}
        </Text>
      </Box>
      <Text size="sm" fw={700} ta="right">
        {getPrice(rate)}
      </Text>
    </Group>
  );
}
