import type { NfcAvailability, NfcReader } from '@yieldband/mobile/services/nfc/types';

import { createEmitter } from './emitter';

export interface FakeNfc extends NfcReader {
  setAvailability(availability: NfcAvailability): void;
  isReading(): boolean;
  /** Has no effect unless the app is reading, as on a phone. */
  tapWristband(uid: string): void;
  /** Dismisses the iOS reading sheet. */
  cancelReading(): void;
}

export function createFakeNfc(mode: NfcReader['mode'] = 'continuous'): FakeNfc {
  const availabilityChanges = createEmitter();
  let availability: NfcAvailability = 'available';
  let listeners: ((uid: string) => void)[] = [];
  let resolveReading: ((uid: string | null) => void) | undefined;

  return {
    mode,
    getAvailability: async () => availability,
    subscribeToAvailability: availabilityChanges.subscribe,
    subscribe(listener) {
      listeners.push(listener);
      return () => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
    readUid: () =>
      new Promise<string | null>((resolve) => {
        resolveReading = resolve;
      }).finally(() => {
        resolveReading = undefined;
      }),
    isReading: () => listeners.length > 0 || resolveReading !== undefined,
    setAvailability(value) {
      availability = value;
      availabilityChanges.emit();
    },
    tapWristband(uid) {
      if (availability !== 'available') return;
      if (mode === 'continuous') listeners.at(-1)?.(uid);
      else resolveReading?.(uid);
    },
    cancelReading: () => resolveReading?.(null),
  };
}
