import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import logoUrl from './logo.svg';

export const PRODUCT_NAME = 'Yieldband';

export function Brand({ size = 32 }: { size?: number }): ReactNode {
  return (
    <Group gap={size / 3} wrap="nowrap">
      <img src={logoUrl} width={size} height={size} alt="" />
      <Text fz={size * 0.6} fw={800} lts="-0.01em">
        {PRODUCT_NAME}
      </Text>
    </Group>
  );
}
