import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, type ColorName } from '@yieldband/shared/tokens';
import type { ReactNode } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside an icon carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
