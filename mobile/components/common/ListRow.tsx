import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  /** A string, or nested `Text` elements. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasDivider?: boolean;
  /** Shows that a press opens another screen or a dialog. */
  hasChevron?: boolean;
  /** Makes the row a checkbox for screen readers. */
  isChecked?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  hasDivider = true,
  hasChevron = false,
  isChecked,
  onPress,
}: ListRowProps): ReactNode {
  const className = clsx(
    'min-h-16 flex-row items-center gap-3 py-2',
    hasDivider && 'border-b border-border',
  );
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className={clsx(className, 'active:opacity-60')}
    >
      {content}
    </Pressable>
  );
}
