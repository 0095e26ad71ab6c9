import type { System } from '@yieldband/mobile/services/system/types';

import { createEmitter } from './emitter';

export interface FakeSystem extends System {
  preferredLanguages: string[];
  isScreenKeptAwake: boolean;
  /** Moves the wall clock by `milliseconds`, in either direction, without running timers. */
  shiftClock(milliseconds: number): void;
  enterForeground(): void;
}

export function createFakeSystem(): FakeSystem {
  const foregroundEvents = createEmitter();
  let clockOffset = 0;
  const system: FakeSystem = {
    appVersion: '1.0.0',
    preferredLanguages: ['en-GB'],
    isScreenKeptAwake: false,
    getTime: () => Date.now() + clockOffset,
    createUuid: () => crypto.randomUUID(),
    getPreferredLanguages: () => system.preferredLanguages,
    subscribeToForeground: foregroundEvents.subscribe,
    keepScreenAwake() {
      system.isScreenKeptAwake = true;
      return () => {
        system.isScreenKeptAwake = false;
      };
    },
    shiftClock(milliseconds) {
      clockOffset += milliseconds;
    },
    enterForeground: foregroundEvents.emit,
  };
  return system;
}
