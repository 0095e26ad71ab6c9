import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../common/Text';
import { ReaderRings } from '../tags/ReaderRings';
import type { WristbandReader } from '../tags/useWristbandReader';
import { NfcHint } from './NfcHint';

interface PromptProps {
  wristband: WristbandReader;
  /** What an identification does, when it does not simply open the keypad. */
  purpose?: string;
}

export function Prompt({ wristband, purpose }: PromptProps): ReactNode {
  const { t } = useTranslation('capture');
  const { isAvailable, mode } = wristband;
  const isListening = isAvailable && mode === 'continuous';

  return (
    <View className="flex-1 items-center justify-center gap-0.5 overflow-hidden py-1">
      <ReaderRings kind={isAvailable ? 'nfc' : 'qr'} />
      <Text
        role="heading"
        size="headline"
        weight="bold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        className="pt-1"
      >
        {t(isListening ? 'prompt.wristband' : 'prompt.cardOrList')}
      </Text>
      {(isAvailable || purpose) && (
        <Text color="textMuted" className="text-center">
          {purpose ?? t(`prompt.${mode}Hint`)}
        </Text>
      )}
      <NfcHint wristband={wristband} />
    </View>
  );
}
