import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MAXIMUM_FONT_SCALE } from './fonts';
import { IconButton } from './IconButton';
import { Text } from './Text';

const BUTTONS_AND_MARGINS_WIDTH = 152;
const SUBTITLE_CHARACTER_WIDTH = 7;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** An `IconButton`, shown at the right. */
  action?: ReactNode;
  /** Replaces the default, which returns to the previous screen. */
  onBack?: () => void;
}

/** A `text` that is too long for one line gets two smaller ones, in the same header height. */
function Subtitle({ text }: { text: string }): ReactNode {
  const { width } = useSafeAreaFrame();
  const isLong = text.length * SUBTITLE_CHARACTER_WIDTH > width - BUTTONS_AND_MARGINS_WIDTH;
  return (
    <Text
      size={isLong ? 'caption' : 'secondary'}
      color="textMuted"
      numberOfLines={isLong ? 2 : 1}
      maxFontSizeMultiplier={isLong ? 1 : MAXIMUM_FONT_SCALE}
      className="text-center"
    >
      {text}
    </Text>
  );
}

export function ScreenHeader({ title, subtitle, action, onBack }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-[72px] flex-row items-center gap-2 px-5 py-2">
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
        {subtitle !== undefined && <Subtitle text={subtitle} />}
      </View>
      <View className="min-w-12">{action}</View>
    </View>
  );
}
