import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Refusal } from '../../domain/capture/types';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { useCaptureEvents } from './useCapture';
import { useRefusalText } from './useRefusalText';

interface RefusalCardProps {
  refusal: Refusal;
  /** A control that resolves the refusal. It replaces the icon. */
  action?: ReactNode;
}

export function RefusalCard({ refusal, action }: RefusalCardProps): ReactNode {
  const { t } = useTranslation('capture');
  const { refusalDismissed } = useCaptureEvents();
  const { title, message } = useRefusalText()(refusal);

  return (
    <View className="min-h-20 flex-row items-center rounded-tile bg-dangerSurface py-2 pl-3">
      {action ?? <Icon name="alert-circle" size={32} color="danger" />}
      <View accessible role="alert" className="flex-1 pl-3">
        <Text weight="bold" color="danger" numberOfLines={2} maxFontSizeMultiplier={1.1}>
          {title}
        </Text>
        <Text size="secondary" color="danger" numberOfLines={3} maxFontSizeMultiplier={1.1}>
          {message}
        </Text>
      </View>
      <IconButton
        icon="close"
        variant="plain"
        size="large"
        label={t('refusal.dismiss')}
        onPress={refusalDismissed}
      />
    </View>
  );
}
