import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../common/Card';
import { FarmIllustration } from '../common/FarmIllustration';
import { Text } from '../common/Text';

/** Grows into the height that the form leaves free. */
export function NewSessionBanner(): ReactNode {
  const { t } = useTranslation('sessions');
  return (
    <Card variant="inverse" className="max-h-44 grow flex-row items-center gap-3 py-3 pl-5 pr-3">
      <View className="flex-1 gap-1">
        <Text role="heading" size="title" weight="bold" color="textInverse">
          {t('newSession.title')}
        </Text>
        <Text size="secondary" color="textInverseMuted">
          {t('newSession.message')}
        </Text>
      </View>
      <View className="flex-1 self-stretch">
        <View className="absolute inset-0">
          <FarmIllustration />
        </View>
      </View>
    </Card>
  );
}
