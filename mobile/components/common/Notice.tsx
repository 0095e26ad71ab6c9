import type { Tone } from '@yieldband/shared/tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { toneIcons, toneStyles } from './tones';

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
}

/** A message that stays on the screen. */
export function Notice({ tone, title, message, icon = toneIcons[tone] }: NoticeProps): ReactNode {
  const { background, color } = toneStyles[tone];
  return (
    <View
      accessible
      role="alert"
      className={clsx('flex-row items-center gap-3 rounded-tile px-4 py-3', background)}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1">
        <Text size="secondary" weight="semibold" color={color}>
          {title}
        </Text>
        {message !== undefined && (
          <Text size="secondary" color={color}>
            {message}
          </Text>
        )}
      </View>
    </View>
  );
}
