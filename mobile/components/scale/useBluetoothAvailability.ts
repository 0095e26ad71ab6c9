import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { bluetoothPermissionChanged, bluetoothStateChanged } from '../../store/scale-slice';
import { useServices } from '../common/useServices';

/** Keeps the permission and the adapter's state in the store. Returns whether Bluetooth is on. */
export function useBluetoothAvailability(): boolean {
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
