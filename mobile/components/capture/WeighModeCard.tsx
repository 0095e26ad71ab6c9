import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinNames } from '../../domain/capture/rules';
import type { SessionDetails } from '../../domain/records';
import { useAppSelector } from '../../store/hooks';
import { selectScaleStatus } from '../../store/scale-slice';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { useIsCompact } from '../common/useIsCompact';
import { ContainerStepper } from './ContainerStepper';
import { useCaptureState } from './useCapture';
import { LiveWeightReadout } from './WeightReadout';

interface WeighModeCardProps {
  session: SessionDetails;
  /** Leaves the height to the camera. */
  isAboveCamera: boolean;
}

/** The live weight between deliveries in the weigh mode. */
export function WeighModeCard({ session, isAboveCamera }: WeighModeCardProps): ReactNode {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const delivery = useCaptureState('delivery');
  const isConnected = useAppSelector((state) => selectScaleStatus(state) === 'connected');
  const isCompact = useIsCompact();
  const hasControls = !(isAboveCamera && isCompact);

  return (
    <View
      className={clsx(
        'overflow-hidden rounded-card bg-surfaceMuted p-2',
        !isAboveCamera && 'flex-1',
      )}
    >
      <View className={isAboveCamera ? 'h-12' : 'flex-1'}>
        <LiveWeightReadout
          unit={session.unit}
          hint={delivery ? undefined : t('prompt.weighHint')}
        />
      </View>
      {delivery && (
        <Text weight="semibold" numberOfLines={1} className="pb-1 text-center">
          {t('scale.weighing', { workerName: joinNames(delivery.workers) })}
        </Text>
      )}
      {hasControls && isConnected && <ContainerStepper session={session} />}
      {hasControls && !isConnected && (
        <Button label={t('scale.setUp')} onPress={() => navigation.navigate('ScalePairing')} />
      )}
    </View>
  );
}
