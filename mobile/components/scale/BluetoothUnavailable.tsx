import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { bluetoothPermissionChanged } from '../../store/scale-slice';
import { Skeleton } from '../common/Skeleton';
import { StateView } from '../common/StateView';
import { useServices } from '../common/useServices';
import { PermissionExplainer } from '../permissions/PermissionExplainer';

export function BluetoothUnavailable(): ReactNode {
  const { t } = useTranslation('scale');
  const { permissions } = useServices();
  const dispatch = useAppDispatch();
  const permission = useAppSelector((state) => state.scale.permission);
  const bluetoothState = useAppSelector((state) => state.scale.bluetoothState);

  async function requestBluetooth(): Promise<void> {
    dispatch(bluetoothPermissionChanged(await permissions.request('bluetooth')));
  }

  if (
    permission === 'requestable' ||
    permission === 'denied' ||
    bluetoothState === 'unauthorized'
  ) {
    const status = permission === 'requestable' ? permission : 'denied';
    return <PermissionExplainer name="bluetooth" status={status} onRequest={requestBluetooth} />;
  }
  if (bluetoothState === null || bluetoothState === 'on') return <Skeleton rowCount={3} />;
  return (
    <StateView
      icon="bluetooth"
      tone="warning"
      title={t(`bluetooth.${bluetoothState}.title`)}
      message={t(`bluetooth.${bluetoothState}.message`)}
    />
  );
}
