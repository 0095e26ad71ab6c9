import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Delivery } from '../../domain/capture/types';
import type { SessionDetails } from '../../domain/records';
import { Text } from '../common/Text';
import { useFormatters } from '../common/useFormatters';
import { ContainerStepper } from './ContainerStepper';
import { DeliveryErrorBadge } from './DeliveryErrorBadge';
import { LiveWeightReadout, WeightReadout } from './WeightReadout';

export interface WeightCardProps {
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

export function WeightCard({ session, delivery, amount }: WeightCardProps): ReactNode {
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
