import { colors, type ColorName } from '@yieldband/shared/tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { PrimaryGradient } from './PrimaryGradient';
import { Text } from './Text';

const VARIANTS = {
  primary: { background: 'bg-primary', color: 'text' },
  secondary: { background: 'bg-buttonSecondary', color: 'textInverse' },
  muted: { background: 'bg-surfaceMuted', color: 'text' },
  inverse: { background: 'bg-surfaceInverseRaised', color: 'textInverse' },
  danger: { background: 'bg-danger', color: 'textInverse' },
  dangerMuted: { background: 'bg-dangerSurface', color: 'danger' },
  link: { background: 'bg-transparent', color: 'success' },
} satisfies Record<string, { background: string; color: ColorName }>;

const DISABLED_VARIANT = { background: 'bg-surfaceMuted', color: 'textDisabled' } as const;

const HEIGHTS = { small: 'min-h-12', medium: 'min-h-14', large: 'min-h-16' };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** 48, 56 or 64 dp high. */
  size?: keyof typeof HEIGHTS;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps): ReactNode {
  const { background, color } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 overflow-hidden rounded-control px-4 active:opacity-70',
        HEIGHTS[size],
        background,
        className,
      )}
    >
      {variant === 'primary' && !isDisabled && <PrimaryGradient />}
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <Text weight="semibold" color={color} numberOfLines={2} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
