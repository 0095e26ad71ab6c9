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
import { ContainerStepper } from './ContainerStepper';
import { useCaptureState } from './useCapture';
import { useIsCompact } from './useIsCompact';
import { LiveWeightReadout } from './WeightReadout';

interface WeighStageProps {
  session: SessionDetails;
  /** Leaves the height to the camera. */
  isInline: boolean;
}

/** The live weight between deliveries in the weigh mode. */
export function WeighStage({ session, isInline }: WeighStageProps): ReactNode {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const delivery = useCaptureState('delivery');
  const isConnected = useAppSelector((state) => selectScaleStatus(state) === 'connected');
  const isCompact = useIsCompact();

  return (
    <View
      className={clsx('overflow-hidden rounded-card bg-surfaceMuted p-2', !isInline && 'flex-1')}
    >
      <View className={clsx('justify-center gap-1 px-2', isInline ? 'min-h-11' : 'flex-1')}>
        <LiveWeightReadout unit={session.unit} isInline={isInline || isCompact} />
        {!isInline && isConnected && (
          <Text size="secondary" color="textMuted" numberOfLines={2} className="text-center">
            {delivery
              ? t('scale.weighing', { workerName: joinNames(delivery.workers) })
              : t('prompt.weighHint')}
          </Text>
        )}
      </View>
      {isConnected && !(isInline && isCompact) && <ContainerStepper session={session} />}
      {!isConnected && !isInline && (
        <Button label={t('scale.setUp')} onPress={() => navigation.navigate('ScalePairing')} />
      )}
    </View>
  );
}
