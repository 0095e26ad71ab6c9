import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Delivery } from '../../domain/capture/types';
import type { SessionDetails } from '../../domain/records';
import { useAppSelector } from '../../store/hooks';
import { selectScaleStatus } from '../../store/scale-slice';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { useFormatters } from '../common/useFormatters';
import { useIsCompact } from '../common/useIsCompact';
import { ContainerStepper } from './ContainerStepper';
import { DeliveryErrorBadge } from './DeliveryErrorBadge';
import { useCaptureEvents } from './useCapture';
import { LiveWeightReadout, WeightReadout } from './WeightReadout';

interface ScalePanelProps {
  session: SessionDetails;
  delivery: Delivery;
  /** The formatted amount that the measurement earns. */
  amount?: string;
}

function Tile({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="grow items-center rounded-tile bg-surface px-2 py-2">
      <Text size="secondary" color="textMuted" maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
      <Text size="title" weight="bold" isTabular maxFontSizeMultiplier={1.1}>
        {value}
      </Text>
    </View>
  );
}

function WeightCard({ session, delivery, amount }: ScalePanelProps): ReactNode {
  const { t } = useTranslation('capture');
  const { formatQuantity } = useFormatters();
  const { unit } = session;
  const { measurement, error } = delivery;

  return (
    <View
      className={clsx(
        'flex-1 gap-1 overflow-hidden rounded-card p-2',
        measurement ? 'bg-successSurface' : 'bg-surfaceMuted',
      )}
    >
      {measurement ? (
        <WeightReadout unit={unit} weighing={{ status: 'stable', measurement }} />
      ) : (
        <LiveWeightReadout unit={unit} />
      )}
      {error && <DeliveryErrorBadge error={error} />}
      {measurement && !error && (
        <View className="flex-row gap-1">
          <Tile
            label={t('scale.gross')}
            value={formatQuantity(measurement.grossWeight, unit.decimals)}
          />
          <Tile label={t('scale.tare')} value={formatQuantity(measurement.tare, unit.decimals)} />
          {amount && <Tile label={t('scale.amount')} value={amount} />}
        </View>
      )}
      <ContainerStepper session={session} />
    </View>
  );
}

export function ScalePanel(props: ScalePanelProps): ReactNode {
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
