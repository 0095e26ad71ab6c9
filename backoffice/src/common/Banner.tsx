import { Box, Group } from '@mantine/core';
import { colors, type Tone } from '@yieldband/shared/tokens';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  IoAlertCircleOutline,
  IoCheckmarkCircleOutline,
  IoInformationCircleOutline,
} from 'react-icons/io5';

const ICONS: Record<Tone, IconType> = {
  success: IoCheckmarkCircleOutline,
  warning: IoAlertCircleOutline,
  info: IoInformationCircleOutline,
  danger: IoAlertCircleOutline,
};

interface BannerProps {
  tone: Tone;
  action?: ReactNode;
  children: ReactNode;
}

export function Banner({ tone, action, children }: BannerProps): ReactNode {
  const Icon = ICONS[tone];
  return (
    <Group
      role={tone === 'danger' ? 'alert' : 'status'}
      c={colors[tone]}
      bg={colors[`${tone}Surface`]}
      bdrs={16}
      px="md"
      py={8}
      mih={44}
      gap="sm"
      wrap="nowrap"
    >
      <Icon size={20} aria-hidden />
      <Box flex={1} fz="sm">
        {children}
      </Box>
      {action}
    </Group>
  );
}
