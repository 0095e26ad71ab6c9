import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { CardScanner } from '../tags/CardScanner';
import type { Identification } from './useIdentification';

export function CameraCard({ identification }: { identification: Identification }): ReactNode {
  const { t } = useTranslation('capture');
  return (
    <View className="flex-1 overflow-hidden rounded-card bg-surfaceInverse">
      {identification.cameraStatus === 'open' ? (
        <CardScanner onScan={identification.identifyCard} />
      ) : (
        <View className="flex-1 justify-center gap-3 px-5">
          <Text weight="medium" color="textInverse" className="text-center">
            {t('identify.cameraPaused')}
          </Text>
          <Button
            label={t('identify.resumeCamera')}
            icon="play"
            onPress={() => identification.setCameraStatus('open')}
          />
        </View>
      )}
    </View>
  );
}
