import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

interface ToolProps {
  icon: IconName;
  label: string;
  /** The accessible name, which has room for more words than `label`. */
  title?: string;
  onPress: () => void;
  className?: string;
}

export function Tool({
  icon,
  label,
  title = label,
  onPress,
  className = 'flex-1',
}: ToolProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={title}
      onPress={() => onPress()}
      className={clsx(
        'h-14 items-center justify-center gap-0.5 rounded-tile active:bg-surfaceMuted',
        className,
      )}
    >
      <Icon name={icon} size={24} color="success" />
      <Text size="caption" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Pressable>
  );
}
