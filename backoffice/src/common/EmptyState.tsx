import { Group, Stack, Text, ThemeIcon } from '@mantine/core';
import type { Tone } from '@yieldband/shared/tokens';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

interface EmptyStateProps {
  icon: IconType;
  tone?: Tone;
  title: string;
  description: string;
  /** Buttons that lead to the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  tone = 'success',
  title,
  description,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" gap={8} py={56} px="md" ta="center">
      <ThemeIcon variant="light" color={tone} size={72} radius="xl" mb="xs">
        <Icon size={34} aria-hidden />
      </ThemeIcon>
      <Text fz={18} fw={700}>
        {title}
      </Text>
      <Text size="sm" c="dimmed" maw={440} style={{ textWrap: 'balance' }}>
        {description}
      </Text>
      {children && <Group mt="sm">{children}</Group>}
    </Stack>
  );
}
