import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { scaleCandidateChanged } from '../../store/scale-slice';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { useScaleScan, type NearbyScale } from './useScaleScan';

const BAR_HEIGHTS = ['h-2', 'h-3', 'h-4', 'h-5'];
const STRONG_SIGNAL_LEVEL = 3;

function SignalBars({ level }: { level: number }): ReactNode {
  return (
    <View className="flex-row items-end gap-0.5">
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          className={clsx(
            'w-1.5 rounded-sm',
            height,
            index < level ? 'bg-primary' : 'bg-borderStrong',
          )}
        />
      ))}
    </View>
  );
}

export function NearbyScales(): ReactNode {
  const { t } = useTranslation('scale');
  const dispatch = useAppDispatch();
  const device = useAppSelector((state) => state.scale.device);
  const { status, scales, restart } = useScaleScan();
  const otherScales = scales.filter(({ id }) => id !== device?.id);
  // A connected scale stops advertising, so the remembered one often has no signal level.
  const rememberedScale = scales.find(({ id }) => id === device?.id);
  const hasFailed = status === 'failed' || status === 'locationOff';
  const isEmpty = !device && otherScales.length === 0;
  const emptyKey = status === 'searching' ? 'searchingEmpty' : status;

  function selectScale({ id, name }: NearbyScale): void {
    dispatch(scaleCandidateChanged({ id, name, protocol: null, unit: 'kg' }));
  }

  return (
    <View className="grow">
      <View className="min-h-12 flex-row items-center justify-between gap-2 pl-1">
        <Text role="heading" size="title" weight="semibold" className="shrink">
          {t('nearby.title')}
        </Text>
        {status === 'searching' ? (
          <Text size="secondary" color="textMuted">
            {t('nearby.searching')}
          </Text>
        ) : (
          <Button label={t('nearby.searchAgain')} variant="link" size="small" onPress={restart} />
        )}
      </View>
      {hasFailed && !isEmpty && (
        <Notice
          tone="warning"
          title={t(`nearby.${status}.title`)}
          message={t(`nearby.${status}.message`)}
        />
      )}
      {device && (
        <ListRow
          title={device.name}
          subtitle={t('nearby.remembered')}
          leading={<IconCircle icon="scale-outline" tone="success" />}
          trailing={rememberedScale && <SignalBars level={rememberedScale.signalLevel} />}
        />
      )}
      {otherScales.map((scale) => (
        <ListRow
          key={scale.id}
          title={scale.name}
          subtitle={t(
            scale.signalLevel >= STRONG_SIGNAL_LEVEL ? 'nearby.strongSignal' : 'nearby.weakSignal',
          )}
          leading={<IconCircle icon="scale-outline" />}
          trailing={<SignalBars level={scale.signalLevel} />}
          onPress={() => selectScale(scale)}
        />
      ))}
      {isEmpty && (
        <EmptyState
          image={
            <IconCircle
              icon={status === 'locationOff' ? 'location-outline' : 'scale-outline'}
              tone={hasFailed ? 'warning' : 'success'}
              size={96}
            />
          }
          title={t(`nearby.${emptyKey}.title`)}
          message={t(`nearby.${emptyKey}.message`)}
        />
      )}
    </View>
  );
}
