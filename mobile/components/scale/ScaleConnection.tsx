import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { toTimestamp } from '../../domain/dates';
import { ScaleController } from '../../services/scale/scale-controller';
import { loadScaleSettings, saveScaleSettings } from '../../services/scale/scale-storage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  bluetoothPermissionChanged,
  bluetoothStateChanged,
  scaleConnectionChanged,
  scaleProtocolDetected,
  scaleReadingChanged,
  scaleSettingsRestored,
  selectScaleTarget,
} from '../../store/scale-slice';
import { showToast } from '../common/toast';
import { useServices } from '../common/useServices';

function useStoredScaleSettings(): void {
  const { storage } = useServices();
  const dispatch = useAppDispatch();
  const isRestored = useAppSelector((state) => state.scale.isRestored);
  const device = useAppSelector((state) => state.scale.device);
  const tare = useAppSelector((state) => state.scale.tare);

  useEffect(() => {
    void loadScaleSettings(storage).then((settings) => dispatch(scaleSettingsRestored(settings)));
  }, [dispatch, storage]);

  useEffect(() => {
    if (isRestored) void saveScaleSettings(storage, { device, tare });
  }, [device, isRestored, storage, tare]);
}

function useBluetoothAvailability(): boolean {
  const { bluetooth, permissions, system } = useServices();
  const dispatch = useAppDispatch();
  const isGranted = useAppSelector((state) => state.scale.permission === 'granted');

  useEffect(() => {
    const checkPermission = async () =>
      dispatch(bluetoothPermissionChanged(await permissions.getStatus('bluetooth')));
    void checkPermission();
    return system.subscribeToForeground(checkPermission);
  }, [dispatch, permissions, system]);

  useEffect(() => {
    // Reading the state earlier would show iOS's permission prompt at launch.
    if (isGranted)
      return bluetooth.subscribeToState((state) => dispatch(bluetoothStateChanged(state)));
  }, [bluetooth, dispatch, isGranted]);

  return useAppSelector((state) => state.scale.bluetoothState === 'on');
}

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
