import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { toneStyles, type SurfaceTone } from './tones';

interface IconCircleProps {
  icon: IconName;
  tone?: SurfaceTone;
  size?: number;
}

export function IconCircle({ icon, tone = 'neutral', size = 44 }: IconCircleProps): ReactNode {
  const { background, color } = toneStyles[tone];
  return (
    <View
      className={clsx('items-center justify-center rounded-control', background)}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
