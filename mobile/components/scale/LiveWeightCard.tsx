import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QUANTITY_DECIMALS } from '../../domain/decimals';
import { countDecimals, type Mass } from '../../domain/scale/mass';
import type { ScaleTarget } from '../../domain/scale/types';
import { useAppSelector } from '../../store/hooks';
import { selectScale } from '../../store/scale-slice';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { useFormatters } from '../common/useFormatters';

const LONG_FIGURE_LENGTH = 6;

interface LiveWeightCardProps {
  target: ScaleTarget;
  tare?: Mass | null;
  children?: ReactNode;
}

/** Shows the weight as the scale sends it, so that it can be compared with the scale's display. */
export function LiveWeightCard({ target, tare, children }: LiveWeightCardProps): ReactNode {
  const { t } = useTranslation('scale');
  const { formatQuantity } = useFormatters();
  const { connection, reading } = useAppSelector(selectScale);
  const isConnected = connection === 'connected';
  const weight = 'weight' in reading ? reading.weight : null;
  const decimals = Math.min(countDecimals(weight?.value ?? ''), QUANTITY_DECIMALS);
  const formatValue = ({ value }: Mass) => formatQuantity(value, decimals);
  const figure = weight ? formatValue(weight) : '– –';

  function getStatusText(): string {
    if (!isConnected) return t(`reading.${connection}`);
    if (target.protocol === null) return t('reading.detecting');
    if (!('weight' in reading)) {
      return t(`refusal.${reading.status === 'underload' ? 'negative' : reading.status}`);
    }
    const status = t(`reading.${reading.status}`);
    return tare ? t('tare.summary', { status, tare: `${formatValue(tare)} ${tare.unit}` }) : status;
  }

  return (
    <Card variant="inverse" className="gap-3 p-5">
      <View className="flex-row items-center gap-3">
        <Text weight="semibold" color="textInverse" numberOfLines={1} className="flex-1">
          {target.name}
        </Text>
        <Badge
          tone="inverse"
          icon="bluetooth"
          iconColor={isConnected ? 'primaryLight' : 'textInverseMuted'}
          label={t(isConnected ? 'status.connected' : 'status.connecting')}
        />
      </View>
      <View className="items-center">
        <View className="min-h-20 flex-row items-baseline gap-3 pt-1">
          <Text
            size={figure.length > LONG_FIGURE_LENGTH ? 'total' : 'quantity'}
            weight="bold"
            color={weight ? 'textInverse' : 'textInverseMuted'}
            maxFontSizeMultiplier={1}
            isTabular
          >
            {figure}
          </Text>
          {weight && (
            <Text size="heading" weight="semibold" color="primaryLight">
              {weight.unit}
            </Text>
          )}
        </View>
        <Text size="secondary" color="textInverseMuted" className="text-center">
          {getStatusText()}
        </Text>
      </View>
      {children}
    </Card>
  );
}
