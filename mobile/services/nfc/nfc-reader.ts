import { Platform } from 'react-native';
import NfcManager, {
  NfcAdapter,
  NfcError,
  NfcEvents,
  NfcTech,
  type TagEvent,
} from 'react-native-nfc-manager';

import { createRepeatFilter, reverseUidBytes } from '../../domain/tags';
import type { NfcAvailability, NfcReader } from './types';

// A wristband at the edge of the field is discovered several times in one tap.
const DEBOUNCE_MILLISECONDS = 700;

const READER_MODE_FLAGS =
  NfcAdapter.FLAG_READER_NFC_A |
  NfcAdapter.FLAG_READER_NFC_V |
  NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK |
  NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS;

function getUid(tag: TagEvent | null): string | null {
  if (!tag?.id) return null;
  const uid = tag.id.toUpperCase();
  return tag.techTypes?.includes('android.nfc.tech.NfcV') ? reverseUidBytes(uid) : uid;
}

async function getAvailability(): Promise<NfcAvailability> {
  // `start` rejects on a phone without NFC hardware.
  if (!(await NfcManager.isSupported())) return 'unsupported';
  await NfcManager.start();
  return (await NfcManager.isEnabled()) ? 'available' : 'disabled';
}

/** iOS gives a UID only through a technology request; its tag events carry NDEF content alone. */
async function readUid(prompt: string): Promise<string | null> {
  try {
    await NfcManager.requestTechnology([NfcTech.MifareIOS, NfcTech.Iso15693IOS], {
      alertMessage: prompt,
    });
    return getUid(await NfcManager.getTag({ readNdef: false }));
  } catch (error) {
    if (error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout) return null;
    throw error;
  } finally {
    await NfcManager.cancelTechnologyRequest();
  }
}

/** The library holds one listener per event, so the reader keeps its own lists of subscribers. */
export function createNfcReader(): NfcReader {
  const availabilityListeners = new Set<() => void>();
  const tagListeners = new Set<(uid: string) => void>();
  const isNewTap = createRepeatFilter(DEBOUNCE_MILLISECONDS);

  if (Platform.OS === 'android') {
    NfcManager.setEventListener(NfcEvents.StateChanged, () =>
      availabilityListeners.forEach((listener) => listener()),
    );
    NfcManager.setEventListener(NfcEvents.DiscoverTag, (tag: TagEvent) => {
      const uid = getUid(tag);
      if (uid && isNewTap(uid, Date.now())) [...tagListeners].at(-1)?.(uid);
    });
  }

  return {
    mode: Platform.OS === 'android' ? 'continuous' : 'onDemand',
    getAvailability,
    readUid,
    subscribeToAvailability(listener) {
      availabilityListeners.add(listener);
      return () => availabilityListeners.delete(listener);
    },
    subscribe(listener) {
      tagListeners.add(listener);
      if (tagListeners.size === 1) {
        void NfcManager.registerTagEvent({
          isReaderModeEnabled: true,
          readerModeFlags: READER_MODE_FLAGS,
        });
      }
      return () => {
        tagListeners.delete(listener);
        if (tagListeners.size === 0) void NfcManager.unregisterTagEvent();
      };
    },
  };
}
