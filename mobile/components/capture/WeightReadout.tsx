import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Unit } from '../../domain/records';
import type { Weighing } from '../../domain/scale/weighing';
import { selectSessionWeighing } from '../../store/capture/selectors';
import { useAppSelector } from '../../store/hooks';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useFormatters } from '../common/useFormatters';
import { Figure } from './Figure';
import { useIsCompact } from './useIsCompact';

// A longer weight would not fit the narrowest screen at the largest size.
const LARGE_WEIGHT_MAXIMUM_LENGTH = 6;

interface WeightReadoutProps {
  unit: Unit;
  weighing: Weighing;
  /** Puts the status beside a smaller figure. */
  isInline?: boolean;
}

function StabilityLabel({ isStable }: { isStable: boolean }): ReactNode {
  const { t } = useTranslation('scale');
  const color = isStable ? 'textInverse' : 'warning';
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1 rounded-control px-2.5 py-1',
        isStable ? 'bg-success' : 'bg-warningSurface',
      )}
    >
      <Icon name={isStable ? 'checkmark' : 'pulse'} size={15} color={color} />
      <Text size="secondary" weight="semibold" color={color} maxFontSizeMultiplier={1.1}>
        {t(isStable ? 'reading.stable' : 'reading.unstable')}
      </Text>
    </View>
  );
}

export function WeightReadout({ unit, weighing, isInline }: WeightReadoutProps): ReactNode {
  const { t } = useTranslation('scale');
  const { formatQuantity } = useFormatters();
  const isCompact = useIsCompact();
  const layout = clsx('items-center justify-center', isInline ? 'flex-row gap-3' : 'gap-1');

  if (weighing.measurement === null) {
    const isRoutine = weighing.status === 'empty' || weighing.status === 'alreadyRecorded';
    return (
      <View accessible className={layout}>
        <Icon
          name={isRoutine ? 'scale-outline' : 'warning'}
          size={isInline ? 24 : 44}
          color={isRoutine ? 'textMuted' : 'warning'}
        />
        <Text
          size={isInline ? 'secondary' : 'title'}
          weight="semibold"
          numberOfLines={isInline ? 2 : 4}
          className={clsx('shrink', !isInline && 'text-center')}
        >
          {t(`refusal.${weighing.status}`)}
        </Text>
      </View>
    );
  }

  const isStable = weighing.status === 'stable';
  const value = formatQuantity(weighing.measurement.quantity, unit.decimals);
  const fullSize = isCompact || value.length > LARGE_WEIGHT_MAXIMUM_LENGTH ? 'quantity' : 'weight';
  return (
    <View className={layout}>
      <StabilityLabel isStable={isStable} />
      <Figure
        value={value}
        unitName={unit.name}
        size={isInline ? 'total' : fullSize}
        color={isStable ? 'text' : 'textMuted'}
      />
    </View>
  );
}

/** The only part of Capture that subscribes to the scale's stream. */
export function LiveWeightReadout(props: Omit<WeightReadoutProps, 'weighing'>): ReactNode {
  const weighing = useAppSelector(selectSessionWeighing);
  return weighing && <WeightReadout {...props} weighing={weighing} />;
}
