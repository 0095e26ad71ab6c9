import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { scaleCandidateChanged } from '../../store/scale-slice';
import { Button } from '../common/Button';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { SectionTitle } from '../common/SectionTitle';
import { StateView } from '../common/StateView';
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
  const { status, scales, restartScan } = useScaleScan();
  const otherScales = scales.filter(({ id }) => id !== device?.id);
  // A connected scale stops advertising, so the remembered one often has no signal level.
  const rememberedScale = scales.find(({ id }) => id === device?.id);
  const hasFailed = status === 'failed' || status === 'locationOff';
  const emptyKey = status === 'searching' ? 'searchingEmpty' : status;

  function selectScale({ id, name }: NearbyScale): void {
    dispatch(scaleCandidateChanged({ id, name, protocol: null, unit: 'kg' }));
  }

  if (!device && otherScales.length === 0) {
    return (
      <StateView
        icon={status === 'locationOff' ? 'location-outline' : 'scale-outline'}
        tone={status === 'searching' ? 'success' : 'warning'}
        title={t(`nearby.${emptyKey}.title`)}
        message={t(`nearby.${emptyKey}.message`)}
      >
        <Button
          label={t(status === 'searching' ? 'nearby.searching' : 'nearby.searchAgain')}
          variant={status === 'searching' ? 'muted' : 'primary'}
          isLoading={status === 'searching'}
          onPress={restartScan}
        />
      </StateView>
    );
  }
  return (
    <View>
      <View className="min-h-12 flex-row items-center justify-between gap-2">
        <SectionTitle title={t('nearby.title')} />
        {status === 'searching' ? (
          <Text size="secondary" color="textMuted">
            {t('nearby.searching')}
          </Text>
        ) : (
          <Button
            label={t('nearby.searchAgain')}
            variant="link"
            size="small"
            onPress={restartScan}
          />
        )}
      </View>
      {hasFailed && (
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
    </View>
  );
}
