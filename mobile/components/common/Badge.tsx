import type { ColorName } from '@yieldband/shared/tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { toneStyles, type SurfaceTone } from './tones';

export interface BadgeProps {
  label: string;
  tone?: SurfaceTone;
  icon?: IconName;
  iconColor?: ColorName;
  size?: 'small' | 'medium';
  className?: string;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  iconColor,
  size = 'medium',
  className,
}: BadgeProps): ReactNode {
  const { background, color } = toneStyles[tone];
  const isSmall = size === 'small';
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-control px-2 py-1',
        background,
        className,
      )}
    >
      {icon && <Icon name={icon} size={isSmall ? 13 : 15} color={iconColor ?? color} />}
      <Text
        size={isSmall ? 'caption' : 'secondary'}
        weight="semibold"
        color={color}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
