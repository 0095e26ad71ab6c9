import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectScaleStatus } from '../../store/scale-slice';
import { Button } from '../common/Button';
import { useIsCompact } from '../common/useIsCompact';
import { useCaptureEvents } from './useCapture';
import { WeightCard, type WeightCardProps } from './WeightCard';

export function ScalePanel(props: WeightCardProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const navigation = useNavigation();
  const { inputChosen, saveRequested } = useCaptureEvents();
  const isConnected = useAppSelector((state) => selectScaleStatus(state) === 'connected');
  const size = useIsCompact() ? 'medium' : 'large';
  const { measurement, hasWeighingTimedOut } = props.delivery;
  const showKeypad = () => inputChosen('keypad');

  return (
    <>
      <WeightCard {...props} />
      <View className="flex-row gap-2">
        <Button
          label={t('delivery.keypad')}
          icon="keypad"
          variant="muted"
          className="grow"
          onPress={showKeypad}
        />
        <Button
          label={t(isConnected ? 'delivery.weighAgain' : 'scale.setUp')}
          icon="scale-outline"
          variant="muted"
          className="shrink grow"
          onPress={() => (isConnected ? inputChosen('scale') : navigation.navigate('ScalePairing'))}
        />
      </View>
      {hasWeighingTimedOut && !measurement ? (
        <Button label={t('scale.timedOut')} variant="secondary" size={size} onPress={showKeypad} />
      ) : (
        <Button
          label={t('common:actions.save')}
          size={size}
          isDisabled={!measurement}
          onPress={saveRequested}
        />
      )}
    </>
  );
}
