import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../common/Button';
import { useIsCompact } from '../common/useIsCompact';
import type { Identification } from './useIdentification';

export function IdentificationButtons({
  identification: { wristband, cameraStatus, setCameraStatus, setIsSearchOpen },
}: {
  identification: Identification;
}): ReactNode {
  const { t } = useTranslation('capture');
  const size = useIsCompact() ? 'medium' : 'large';
  const isCameraClosed = cameraStatus === 'closed';

  return (
    <>
      {wristband.isAvailable && wristband.mode === 'onDemand' && isCameraClosed && (
        <Button
          label={t('identify.readWristband')}
          icon="radio-outline"
          size={size}
          onPress={wristband.requestReading}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          label={t(isCameraClosed ? 'identify.scanCard' : 'identify.closeCamera')}
          icon={isCameraClosed ? 'qr-code-outline' : 'close'}
          variant="secondary"
          size={size}
          className="flex-1"
          onPress={() => setCameraStatus(isCameraClosed ? 'open' : 'closed')}
        />
        <Button
          label={t('identify.findWorker')}
          icon="people-outline"
          variant="muted"
          size={size}
          className="flex-1"
          onPress={() => setIsSearchOpen(true)}
        />
      </View>
    </>
  );
}
