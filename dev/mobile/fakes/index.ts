import { SCALE_STORAGE_KEY } from '@yieldband/mobile/services/scale/scale-storage';
import type { ScaleSettings } from '@yieldband/mobile/domain/scale/types';
import type { NfcReader } from '@yieldband/mobile/services/nfc/types';
import type { Services } from '@yieldband/mobile/services/services';

import { createFakeBluetooth, type FakeBluetooth } from './bluetooth';
import { createFakeCamera, type FakeCamera } from './camera';
import { FakeDatePicker } from './date-picker';
import { createFakeDisk, type FakeDisk } from './disk';
import { createFakeFeedback, type FakeFeedback } from './feedback';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakeNfc, type FakeNfc } from './nfc';
import { createFakePermissions, type FakePermissions } from './permissions';
import { FakeScale } from './scale';
import { createFakeStorage } from './storage';
import { createFakeSystem, type FakeSystem } from './system';

/** Every service except `http` and `sqlite`, with the controls of each fake. */
export interface Fakes extends Omit<Services, 'http' | 'sqlite'> {
  network: FakeNetwork;
  nfc: FakeNfc;
  bluetooth: FakeBluetooth;
  permissions: FakePermissions;
  feedback: FakeFeedback;
  system: FakeSystem;
  camera: FakeCamera;
  disk: FakeDisk;
  /** The nearest of `bluetooth.scales`. */
  scale: FakeScale;
}

export function createFakes(nfcMode: NfcReader['mode'] = 'continuous'): Fakes {
  const camera = createFakeCamera();
  const scale = new FakeScale('C4:4F:33:10:00:01', 'Platform 150 kg', -52);
  return {
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    network: createFakeNetwork(),
    nfc: createFakeNfc(nfcMode),
    bluetooth: createFakeBluetooth([
      scale,
      new FakeScale('C4:4F:33:10:00:02', 'Bench scale 30', -68),
      new FakeScale('C4:4F:33:10:00:03', 'Packhouse 2', -91),
    ]),
    permissions: createFakePermissions(),
    feedback: createFakeFeedback(),
    system: createFakeSystem(),
    QrScanner: camera.QrScanner,
    DatePicker: FakeDatePicker,
    camera,
    disk: createFakeDisk(),
    scale,
  };
}

/** Stores `scale` as the paired scale, with `tare` in kilograms. Call it before the app starts. */
export async function storePairedScale(
  { storage, scale }: Pick<Fakes, 'storage' | 'scale'>,
  tare?: string,
): Promise<void> {
  const settings: ScaleSettings = {
    device: {
      id: scale.id,
      name: scale.name,
      protocol: 'statusHeader',
      unit: 'kg',
      lastConnected: null,
    },
    tare: tare ? { value: tare, unit: 'kg' } : null,
  };
  await storage.setItem(SCALE_STORAGE_KEY, JSON.stringify(settings));
}
