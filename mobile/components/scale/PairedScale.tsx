import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getStableLoad } from '../../domain/scale/load';
import type { Mass } from '../../domain/scale/mass';
import { hasNetMark } from '../../domain/scale/protocols';
import type { ScaleDevice } from '../../domain/scale/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectScale, tareChanged } from '../../store/scale-slice';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { LiveWeightCard } from './LiveWeightCard';
import { TareSheet } from './TareSheet';

/** The live weight and the tare. The tare is held in the app; no command goes to the scale. */
export function PairedScale({ device }: { device: ScaleDevice }): ReactNode {
  const { t } = useTranslation('scale');
  const dispatch = useAppDispatch();
  const { reading, tare } = useAppSelector(selectScale);
  const [isTareSheetOpen, setIsTareSheetOpen] = useState(false);
  const isNet = 'isNet' in reading && reading.isNet;
  const stableLoad = isNet ? null : getStableLoad(reading);

  function setTare(value: Mass | null): void {
    dispatch(tareChanged(value));
    setIsTareSheetOpen(false);
  }

  return (
    <>
      <LiveWeightCard target={device} tare={tare}>
        <View className="flex-row gap-2">
          <Button
            label={t('tare.take')}
            isDisabled={stableLoad === null}
            onPress={() => setTare(stableLoad)}
            className={stableLoad ? 'flex-1' : 'flex-1 !bg-surfaceInverseRaised'}
          />
          <Button
            label={t(tare ? 'tare.clear' : 'tare.type')}
            variant="inverse"
            onPress={() => (tare ? setTare(null) : setIsTareSheetOpen(true))}
            className="flex-1"
          />
        </View>
      </LiveWeightCard>
      {tare && isNet && <Notice tone="danger" title={t('refusal.doubleTare')} />}
      {!hasNetMark(device.protocol) && <Notice tone="info" title={t('tare.netUnknown')} />}
      {isTareSheetOpen && (
        <TareSheet unit={device.unit} onSave={setTare} onClose={() => setIsTareSheetOpen(false)} />
      )}
    </>
  );
}
