import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinNames } from '../../domain/capture/rules';
import type { IdentifiedWorker } from '../../domain/capture/types';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useIsCompact } from '../common/useIsCompact';

/** Has the height of the summary card, which it replaces, so the keypad does not move. */
export function QueueCard({ queue }: { queue: IdentifiedWorker[] }): ReactNode {
  const { t } = useTranslation('capture');
  const isCompact = useIsCompact();
  return (
    <View
      accessible
      role="alert"
      className={clsx(
        'flex-row items-center gap-3 rounded-card bg-warningSurface px-4',
        isCompact ? 'h-[68px]' : 'h-24',
      )}
    >
      <Icon name="people" size={28} color="warning" />
      <View className="flex-1">
        <Text size="secondary" color="warning" numberOfLines={1}>
          {t('queue.title', { count: queue.length })}
        </Text>
        <Text size="title" weight="bold" color="warning" numberOfLines={1}>
          {joinNames(queue)}
        </Text>
      </View>
    </View>
  );
}
