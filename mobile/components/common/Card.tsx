import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

const VARIANTS = {
  outlined: 'rounded-tile border border-border bg-surface shadow-sm shadow-text/10',
  inverse: 'rounded-card bg-surfaceInverse',
};

interface CardProps {
  variant?: keyof typeof VARIANTS;
  onPress?: () => void;
  /** Padding and layout: a card has none of its own. */
  className?: string;
  children: ReactNode;
}

export function Card({ variant = 'outlined', onPress, className, children }: CardProps): ReactNode {
  const cardClassName = clsx(VARIANTS[variant], className);
  if (!onPress) return <View className={cardClassName}>{children}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(cardClassName, 'active:opacity-70')}
    >
      {children}
    </Pressable>
  );
}
