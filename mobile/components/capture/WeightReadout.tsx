import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Unit } from '../../domain/records';
import type { Weighing, WeighingRefusal } from '../../domain/scale/weighing';
import { selectSessionWeighing } from '../../store/capture/selectors';
import { useAppSelector } from '../../store/hooks';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useFormatters } from '../common/useFormatters';
import { useHeight } from '../common/useHeight';
import { Figure } from './Figure';

// With less height, the status goes beside a smaller figure instead of above it.
const STACKED_MINIMUM_HEIGHT = 116;
const LARGE_MINIMUM_HEIGHT = 170;
// A longer weight would not fit the narrowest screen at the largest size.
const LARGE_WEIGHT_MAXIMUM_LENGTH = 5;

interface WeightReadoutProps {
  unit: Unit;
  weighing: Weighing;
  /** What to do with a weight, shown where there is room. */
  hint?: string;
}

function StabilityLabel({ isStable }: { isStable: boolean }): ReactNode {
  const { t } = useTranslation('scale');
  const color = isStable ? 'textInverse' : 'warning';
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1 rounded-control px-2 py-1',
        isStable ? 'bg-success' : 'bg-warningSurface',
      )}
    >
      <Icon name={isStable ? 'checkmark' : 'pulse'} size={15} color={color} />
      <Text size="secondary" weight="semibold" color={color} allowFontScaling={false}>
        {t(isStable ? 'reading.stable' : 'reading.unstable')}
      </Text>
    </View>
  );
}

function RefusalReason({
  reason,
  isLarge,
}: {
  reason: WeighingRefusal;
  isLarge: boolean;
}): ReactNode {
  const { t } = useTranslation('scale');
  const isExpected = reason === 'empty' || reason === 'alreadyRecorded';
  return (
    <View
      accessible
      className={clsx('max-w-full shrink items-center gap-2', !isLarge && 'flex-row')}
    >
      <Icon
        name={isExpected ? 'scale-outline' : 'warning'}
        size={isLarge ? 44 : 24}
        color={isExpected ? 'success' : 'warning'}
      />
      <Text
        size={isLarge ? 'title' : 'secondary'}
        weight="semibold"
        maxFontSizeMultiplier={1.1}
        className={clsx('shrink', isLarge && 'text-center')}
      >
        {t(`refusal.${reason}`)}
      </Text>
    </View>
  );
}

/** Fills its parent, and shows the weight as large as that allows. */
export function WeightReadout({ unit, weighing, hint }: WeightReadoutProps): ReactNode {
  const { formatQuantity } = useFormatters();
  const [height, onLayout] = useHeight();
  const isStacked = height === null || height >= STACKED_MINIMUM_HEIGHT;
  const isLarge = height === null || height >= LARGE_MINIMUM_HEIGHT;

  function renderWeight(quantity: string, isStable: boolean) {
    const value = formatQuantity(quantity, unit.decimals);
    const stackedSize =
      isLarge && value.length <= LARGE_WEIGHT_MAXIMUM_LENGTH ? 'weight' : 'quantity';
    return (
      <>
        <StabilityLabel isStable={isStable} />
        <Figure
          value={value}
          unitName={unit.name}
          size={isStacked ? stackedSize : 'total'}
          color={isStable ? 'text' : 'textMuted'}
        />
        {hint && isLarge && (
          <Text size="secondary" color="textMuted" numberOfLines={1}>
            {hint}
          </Text>
        )}
      </>
    );
  }

  return (
    <View
      onLayout={onLayout}
      className={clsx(
        'flex-1 items-center justify-center px-2',
        isStacked ? 'gap-1' : 'flex-row gap-2',
      )}
    >
      {weighing.measurement ? (
        renderWeight(weighing.measurement.quantity, weighing.status === 'stable')
      ) : (
        <RefusalReason reason={weighing.status} isLarge={isLarge} />
      )}
    </View>
  );
}

/** The only part of Capture that subscribes to the scale's stream. */
export function LiveWeightReadout(props: Omit<WeightReadoutProps, 'weighing'>): ReactNode {
  const weighing = useAppSelector(selectSessionWeighing);
  return weighing && <WeightReadout {...props} weighing={weighing} />;
}
