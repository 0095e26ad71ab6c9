import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SessionDetails } from '../../domain/records';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { useFormatters } from '../common/useFormatters';
import { useCaptureEvents, useCaptureState } from './useCapture';

/** Renders nothing for a task without a container tare. */
export function ContainerStepper({ session }: { session: SessionDetails }): ReactNode {
  const { t } = useTranslation('capture');
  const { formatQuantityWithUnit } = useFormatters();
  const { settingsChanged } = useCaptureEvents();
  const { containerCount } = useCaptureState('settings');
  const { containerTare } = session.task;
  if (containerTare === null) return null;

  return (
    <View className="flex-row items-center rounded-control bg-surface">
      <IconButton
        icon="remove"
        variant="plain"
        size="large"
        label={t('scale.removeContainer')}
        onPress={() => settingsChanged({ containerCount: Math.max(containerCount - 1, 1) })}
      />
      <View accessible className="flex-1 items-center">
        <Text weight="semibold" numberOfLines={1}>
          {t('scale.containers', { count: containerCount })}
        </Text>
        <Text size="caption" color="textMuted" numberOfLines={1}>
          {t('scale.containerTare', { tare: formatQuantityWithUnit(containerTare, session.unit) })}
        </Text>
      </View>
      <IconButton
        icon="add"
        variant="plain"
        size="large"
        label={t('scale.addContainer')}
        onPress={() => settingsChanged({ containerCount: containerCount + 1 })}
      />
    </View>
  );
}
