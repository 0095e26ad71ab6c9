import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { toTimestamp } from '../../domain/dates';
import { ScaleController } from '../../services/scale/scale-controller';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  scaleConnectionChanged,
  scaleProtocolDetected,
  scaleReadingChanged,
  selectScaleTarget,
} from '../../store/scale-slice';
import { showToast } from '../common/toast';
import { useServices } from '../common/useServices';
import { useBluetoothAvailability } from './useBluetoothAvailability';
import { useStoredScaleSettings } from './useStoredScaleSettings';

/** Mounted once. Keeps the store's scale connected, whichever screen is open. */
export function ScaleConnection(): null {
  const { t } = useTranslation('scale');
  const { bluetooth, system } = useServices();
  const dispatch = useAppDispatch();
  const target = useAppSelector(selectScaleTarget);
  const isSignedIn = useAppSelector((state) => state.auth.status === 'signedIn');
  const canConnect = useBluetoothAvailability() && isSignedIn;
  const controller = useRef<ScaleController>(null);
  useStoredScaleSettings();

  const showDisconnectedToast = useEffectEvent(() =>
    showToast({
      tone: 'warning',
      title: t('disconnected.title'),
      message: t('disconnected.message'),
    }),
  );

  useEffect(() => {
    controller.current = new ScaleController({
      bluetooth,
      getTime: system.getTime,
      onReading: (reading) => dispatch(scaleReadingChanged(reading)),
      onProtocolDetected: (protocol) => dispatch(scaleProtocolDetected(protocol)),
      onConnectionChange: (connection) =>
        dispatch(scaleConnectionChanged({ connection, changedAt: toTimestamp(system.getTime()) })),
      onConnectionLost: () => showDisconnectedToast(),
    });
    return () => controller.current?.setTarget(null);
  }, [bluetooth, dispatch, system]);

  useEffect(() => {
    controller.current?.setTarget(canConnect ? target : null);
  }, [canConnect, target]);

  return null;
}
