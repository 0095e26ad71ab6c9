import { getAvatarTone, getInitials } from '@yieldband/shared/formatting';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { toneStyles } from './tones';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 44 }: AvatarProps): ReactNode {
  const { background, color } = toneStyles[getAvatarTone(name)];
  const fontSize = Math.round(size * 0.35);
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center rounded-control', background)}
      style={{ width: size, height: size }}
    >
      <Text
        weight="bold"
        color={color}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
