import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { useIsCompact } from '../common/useIsCompact';
import { useCaptureEvents } from './useCapture';

interface DeliveryHeaderProps {
  image: ReactNode;
  title: string;
  subtitle: string;
}

export function DeliveryHeader({ image, title, subtitle }: DeliveryHeaderProps): ReactNode {
  const { t } = useTranslation('capture');
  const { deliveryCancelled } = useCaptureEvents();
  const isCompact = useIsCompact();

  return (
    <View className="flex-row items-center gap-3">
      {image}
      <View className="flex-1">
        <Text role="heading" size={isCompact ? 'title' : 'heading'} weight="bold" numberOfLines={1}>
          {title}
        </Text>
        <Text size="secondary" color="textMuted" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      <IconButton
        icon="close"
        size="large"
        label={t('delivery.cancel')}
        onPress={deliveryCancelled}
      />
    </View>
  );
}
