import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NfcAvailability, NfcReader } from '../../services/nfc/types';
import { showToast } from '../common/toast';
import { useServices } from '../common/useServices';

export interface WristbandReader {
  availability: NfcAvailability | null;
  isAvailable: boolean;
  mode: NfcReader['mode'];
  /** Opens the system's reading sheet in `onDemand` mode. */
  requestReading(): Promise<void>;
}

/** Null until the first check completes. */
export function useNfcAvailability(): NfcAvailability | null {
  const { nfc, system } = useServices();
  const [availability, setAvailability] = useState<NfcAvailability | null>(null);

  useEffect(() => {
    const checkAvailability = () =>
      void nfc.getAvailability().then(setAvailability, () => setAvailability('disabled'));
    checkAvailability();
    const subscriptions = [
      nfc.subscribeToAvailability(checkAvailability),
      system.subscribeToForeground(checkAvailability),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [nfc, system]);

  return availability;
}

/** Calls `onRead` with each wristband's UID while the screen has focus. */
export function useWristbandReader(onRead: (uid: string) => void): WristbandReader {
  const { t } = useTranslation('tags');
  const { nfc } = useServices();
  const availability = useNfcAvailability();
  const isAvailable = availability === 'available';
  const isListening = useIsFocused() && isAvailable && nfc.mode === 'continuous';
  const isSheetOpen = useRef(false);
  const latestOnRead = useRef(onRead);

  useLayoutEffect(() => {
    latestOnRead.current = onRead;
  });

  useEffect(() => {
    if (isListening) return nfc.subscribe((uid) => latestOnRead.current(uid));
  }, [isListening, nfc]);

  async function requestReading(): Promise<void> {
    // iOS rejects a request that overlaps another.
    if (isSheetOpen.current) return;
    isSheetOpen.current = true;
    const uid = await nfc.readUid(t('reader.prompt')).catch(() => {
      showToast({
        tone: 'danger',
        title: t('reader.failed.title'),
        message: t('reader.failed.message'),
      });
      return null;
    });
    isSheetOpen.current = false;
    if (uid) latestOnRead.current(uid);
  }

  return { availability, isAvailable, mode: nfc.mode, requestReading };
}
