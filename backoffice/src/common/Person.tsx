import { Avatar, Box, Group, Text } from '@mantine/core';
import { getAvatarTone, getInitials } from '@yieldband/shared/formatting';
import type { ReactNode } from 'react';

export function PersonAvatar({ name, size = 28 }: { name: string; size?: number }): ReactNode {
  return (
    <Avatar color={getAvatarTone(name)} size={size} aria-hidden>
      {getInitials(name)}
    </Avatar>
  );
}

/** An avatar beside a name, for a table cell or a list row. */
export function Person({ name, caption }: { name: string; caption?: ReactNode }): ReactNode {
  return (
    <Group gap={8} wrap="nowrap">
      <PersonAvatar name={name} />
      <Box miw={0}>
        <Text size="sm" fw={600} lineClamp={2}>
          {name}
        </Text>
        {caption && (
          <Text component="div" size="xs" c="dimmed">
            {caption}
          </Text>
        )}
      </Box>
    </Group>
  );
}
