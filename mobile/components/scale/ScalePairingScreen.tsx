import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../app/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { scaleCandidateChanged, selectScaleTarget } from '../../store/scale-slice';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { BluetoothUnavailable } from './BluetoothUnavailable';
import { CandidateScale } from './CandidateScale';
import { NearbyScales } from './NearbyScales';
import { PairedScale } from './PairedScale';
import { ScaleSettingsSheet } from './ScaleSettingsSheet';

export function ScalePairingScreen({ navigation }: ScreenProps<'ScalePairing'>): ReactNode {
  const { t } = useTranslation(['scale', 'common']);
  const dispatch = useAppDispatch();
  const isBluetoothOn = useAppSelector((state) => state.scale.bluetoothState === 'on');
  const device = useAppSelector((state) => state.scale.device);
  const candidate = useAppSelector((state) => state.scale.candidate);
  const target = useAppSelector(selectScaleTarget);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  useEffect(() => () => void dispatch(scaleCandidateChanged(null)), [dispatch]);

  if (!isBluetoothOn) {
    return (
      <Screen header={<ScreenHeader title={t('title')} />}>
        <BluetoothUnavailable />
      </Screen>
    );
  }

  const header = candidate ? (
    <ScreenHeader title={t('title')} onBack={() => dispatch(scaleCandidateChanged(null))} />
  ) : (
    <ScreenHeader
      title={t('title')}
      action={
        device && (
          <IconButton icon="options-outline" label={t('settings.title')} onPress={openSheet} />
        )
      }
    />
  );
  const footer = !candidate && (
    <Button label={t('common:actions.done')} variant="secondary" onPress={navigation.goBack} />
  );

  return (
    <Screen header={header} footer={footer} isScrollable className="gap-3">
      {candidate && <CandidateScale candidate={candidate} onChangeFormat={openSheet} />}
      {!candidate && device && <PairedScale device={device} />}
      {!candidate && <NearbyScales />}
      {isSheetOpen && target && (
        <ScaleSettingsSheet target={target} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
