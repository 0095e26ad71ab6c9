import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ClockEventKind } from '../../domain/crew-clock';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { toneStyles } from '../common/tones';
import { KIND_APPEARANCES } from './appearance';

interface ActionButtonsProps {
  kinds: ClockEventKind[];
  /** Tells a screen reader that the buttons are not the crew's. */
  workerName?: string;
  isDisabled: boolean;
  onPress: (kind: ClockEventKind) => void;
}

export function ActionButtons({
  kinds,
  workerName,
  isDisabled,
  onPress,
}: ActionButtonsProps): ReactNode {
  const { t } = useTranslation('crewClock');
  return (
    <View className="flex-row gap-2">
      {kinds.map((kind) => {
        const { icon, tone } = KIND_APPEARANCES[kind];
        const { background, color } = toneStyles[tone];
        return (
          <Pressable
            key={kind}
            role="button"
            aria-label={[t(`actions.${kind}`), workerName].filter(Boolean).join(': ')}
            disabled={isDisabled}
            onPress={() => onPress(kind)}
            className={clsx(
              'min-h-[72px] items-center justify-center gap-0.5 rounded-tile px-1 py-2 active:opacity-60',
              // Clock out keeps its position, so a double press on a break cannot reach it.
              kind === 'breakEnd' ? 'flex-[2]' : 'flex-1',
              background,
            )}
          >
            <Icon name={icon} size={24} color={tone === 'neutral' ? 'text' : color} />
            <Text
              size="secondary"
              weight="semibold"
              color={tone === 'neutral' ? 'text' : color}
              maxFontSizeMultiplier={1.15}
              className="text-center"
            >
              {t(`actions.${kind}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
