import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../common/Text';
import type { WristbandReader } from '../tags/useWristbandReader';

/** Renders only when NFC is known to be off or missing. */
export function NfcHint({ wristband }: { wristband: WristbandReader }): ReactNode {
  const { t } = useTranslation('capture');
  if (wristband.isAvailable || wristband.availability === null) return null;
  return (
    <Text size="secondary" color="textMuted" maxFontSizeMultiplier={1.1} className="text-center">
      {t('prompt.noNfcHint')}
    </Text>
  );
}
