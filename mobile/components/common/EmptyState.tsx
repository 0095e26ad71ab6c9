import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface EmptyStateProps {
  /** An `Animation`, an `IconCircle` or an illustration. */
  image: ReactNode;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ image, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 py-4">
      {image}
      <Text role="heading" size="heading" weight="bold" className="pt-2 text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" className="px-2 text-center">
          {message}
        </Text>
      )}
      {children && <View className="gap-2 self-stretch pt-3">{children}</View>}
    </View>
  );
}
