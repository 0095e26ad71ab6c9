import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { version } from '../../package.json';
import type { System } from './types';

export const system: System = {
  appVersion: version,
  getTime: () => Date.now(),
  createUuid: randomUUID,
  getPreferredLanguages: () => getLocales().map((locale) => locale.languageTag),

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

  keepScreenAwake() {
    // A tag per caller, so that one screen's release does not end another's lock.
    const tag = randomUUID();
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  },
};
