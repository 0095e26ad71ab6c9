import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { KeypadKey } from '../../domain/capture/keypad';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useFormatters } from '../common/useFormatters';
import { useIsCompact } from '../common/useIsCompact';

const KEY_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
];

interface KeypadProps {
  hasDecimals: boolean;
  onKeyPress: (key: KeypadKey) => void;
}

export function Keypad({ hasDecimals, onKeyPress }: KeypadProps): ReactNode {
  const { t } = useTranslation('capture');
  const { decimalSeparator } = useFormatters();
  const isCompact = useIsCompact();
  const gap = isCompact ? 'gap-1' : 'gap-2';

  const renderKey = (key: KeypadKey) => {
    const isDisabled = key === '.' && !hasDecimals;
    const character = key === '.' ? decimalSeparator : key;
    return (
      <Pressable
        key={key}
        role="button"
        aria-label={key === 'backspace' ? t('delivery.backspace') : character}
        disabled={isDisabled}
        onPress={() => onKeyPress(key)}
        className={clsx(
          'flex-1 items-center justify-center rounded-tile bg-surfaceMuted active:bg-borderStrong',
          isCompact ? 'h-14' : 'h-16',
        )}
      >
        {key === 'backspace' ? (
          <Icon name="backspace-outline" size={28} />
        ) : (
          <Text size="headline" weight="semibold" color={isDisabled ? 'borderStrong' : 'text'}>
            {character}
          </Text>
        )}
      </Pressable>
    );
  };

  return (
    <View className={gap}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} className={clsx('flex-row', gap)}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}
