import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** An `IconButton`, shown at the right. */
  action?: ReactNode;
  /** Replaces the default, which returns to the previous screen. */
  onBack?: () => void;
}

export function ScreenHeader({ title, subtitle, action, onBack }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-5 py-3">
      <IconButton
        icon="chevron-back"
        label={t('actions.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View className="flex-1">
        <Text
          role="heading"
          size="title"
          weight="semibold"
          numberOfLines={1}
          className="text-center"
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size="secondary" color="textMuted" numberOfLines={1} className="text-center">
            {subtitle}
          </Text>
        )}
      </View>
      <View className="min-w-12">{action}</View>
    </View>
  );
}
