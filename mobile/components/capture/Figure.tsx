import type { ColorName, fontSizes } from '@yieldband/shared/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../common/Text';

interface FigureProps {
  value: string;
  unitName: string;
  size: keyof typeof fontSizes;
  color?: ColorName;
  unitColor?: ColorName;
}

/** A large number with its unit. It is already large, so it ignores the system font scale. */
export function Figure({
  value,
  unitName,
  size,
  color = 'text',
  unitColor = 'textMuted',
}: FigureProps): ReactNode {
  return (
    <View
      accessible
      aria-label={`${value} ${unitName}`}
      className="max-w-full flex-row items-baseline gap-2"
    >
      <Text
        size={size}
        weight="bold"
        color={color}
        isTabular
        allowFontScaling={false}
        adjustsFontSizeToFit
        numberOfLines={1}
        className="shrink"
      >
        {value}
      </Text>
      <Text
        size={size === 'quantity' || size === 'weight' ? 'heading' : 'title'}
        weight="semibold"
        color={unitColor}
        allowFontScaling={false}
        numberOfLines={1}
        className="max-w-32"
      >
        {unitName}
      </Text>
    </View>
  );
}
