import type { Characteristic } from 'react-native-ble-plx';

import type { BluetoothConnection } from './types';

function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

const WEIGHT_MEASUREMENT = expandUuid('2a9d');

// Some devices swap a bridge's two characteristics, so their properties decide the direction.
const PREFERRED_CHARACTERISTICS = [
  '6e400002-b5a3-f393-e0a9-e50e24dcca9e', // Nordic UART
  '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  expandUuid('ffe1'), // HM-10
  '49535343-8841-43f4-a8d4-ecbe34729bb3', // Microchip
  '49535343-1e4d-4bd9-ba61-23c647249616',
  WEIGHT_MEASUREMENT,
];

// Standard services (0x18xx, such as battery level) and Nordic's firmware update carry no weights.
const UNRELATED_SERVICE = /^0000(18..|fe59)-0000-1000-8000-00805f9b34fb$/;

export interface ScaleCharacteristics {
  transport: BluetoothConnection['transport'];
  input: Characteristic;
  output: Characteristic | undefined;
}

/** Chooses a known serial bridge, else the weight service, else any notifying characteristic. */
export function chooseCharacteristics(characteristics: Characteristic[]): ScaleCharacteristics {
  const candidates = [
    ...PREFERRED_CHARACTERISTICS.flatMap((uuid) => characteristics.filter((c) => c.uuid === uuid)),
    ...characteristics.filter(({ serviceUUID }) => !UNRELATED_SERVICE.test(serviceUUID)),
  ];
  const input = candidates.find(({ isNotifiable, isIndicatable }) => isNotifiable || isIndicatable);
  if (!input) throw new Error('The device has no characteristic that notifies or indicates');

  const output = candidates.find(
    ({ serviceUUID, isWritableWithResponse, isWritableWithoutResponse }) =>
      serviceUUID === input.serviceUUID && (isWritableWithResponse || isWritableWithoutResponse),
  );
  return {
    transport: input.uuid === WEIGHT_MEASUREMENT ? 'weightService' : 'serial',
    input,
    output,
  };
}
