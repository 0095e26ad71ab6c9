import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  muted: { background: 'bg-surfaceMuted', color: 'text' },
  inverse: { background: 'bg-surfaceInverseRaised', color: 'textInverse' },
  plain: { background: 'bg-transparent', color: 'textMuted' },
} as const;

const SIZES = { medium: 'h-12 w-12', large: 'h-14 w-14' };

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** 48 or 56 dp. */
  size?: keyof typeof SIZES;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  size = 'medium',
}: IconButtonProps): ReactNode {
  const { background, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={clsx(
        'items-center justify-center rounded-control active:opacity-60',
        SIZES[size],
        background,
      )}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
