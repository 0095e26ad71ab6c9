import { Platform } from 'react-native';
import NfcManager, { NfcError, NfcEvents } from 'react-native-nfc-manager';

import { createNfcReader } from './nfc-reader';

jest.mock('react-native-nfc-manager', () => ({
  __esModule: true,
  default: {},
  NfcAdapter: {
    FLAG_READER_NFC_A: 0x1,
    FLAG_READER_NFC_V: 0x8,
    FLAG_READER_SKIP_NDEF_CHECK: 0x80,
    FLAG_READER_NO_PLATFORM_SOUNDS: 0x100,
  },
  NfcError: { UserCancel: class extends Error {}, Timeout: class extends Error {} },
  NfcEvents: { DiscoverTag: 'DiscoverTag', StateChanged: 'StateChanged' },
  NfcTech: { MifareIOS: 'mifare', Iso15693IOS: 'iso15693' },
}));

const NTAG = { id: '04A1B2C3D4E580', techTypes: ['android.nfc.tech.NfcA'] };

let eventListeners, readerModeFlags;

beforeEach(() => {
  jest.useFakeTimers();
  eventListeners = {};
  readerModeFlags = 0;
  Object.assign(NfcManager, {
    isSupported: jest.fn().mockResolvedValue(true),
    isEnabled: jest.fn().mockResolvedValue(true),
    start: jest.fn(),
    setEventListener: (name, listener) => (eventListeners[name] = listener),
    registerTagEvent: async (options) => (readerModeFlags = options.readerModeFlags ?? 0),
    unregisterTagEvent: async () => (readerModeFlags = 0),
    requestTechnology: jest.fn(),
    getTag: jest.fn(),
    cancelTechnologyRequest: jest.fn(),
  });
});

afterEach(() => jest.restoreAllMocks());

function createReader(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNfcReader();
}

function tap(tag) {
  if (readerModeFlags !== 0) eventListeners[NfcEvents.DiscoverTag](tag);
}

function collectUids(reader) {
  const uids = [];
  reader.subscribe((uid) => uids.push(uid));
  return uids;
}

test('a phone without NFC is unsupported, although starting the library would fail', async () => {
  NfcManager.isSupported.mockResolvedValue(false);
  NfcManager.start.mockRejectedValue(new Error('no nfc support'));
  expect(await createReader('android').getAvailability()).toBe('unsupported');
});

test('NFC that is switched off is disabled', async () => {
  NfcManager.isEnabled.mockResolvedValue(false);
  expect(await createReader('android').getAvailability()).toBe('disabled');
});

test('switching NFC on or off notifies subscribers', () => {
  const listener = jest.fn();
  createReader('android').subscribeToAvailability(listener);
  eventListeners[NfcEvents.StateChanged]({ state: 'off' });
  expect(listener).toHaveBeenCalled();
});

test('Android reads one tap after another', () => {
  const uids = collectUids(createReader('android'));
  tap(NTAG);
  jest.advanceTimersByTime(1000);
  tap(NTAG);
  expect(uids).toEqual([NTAG.id, NTAG.id]);
});

test('a wristband discovered twice in one tap counts once', () => {
  const uids = collectUids(createReader('android'));
  tap(NTAG);
  jest.advanceTimersByTime(300);
  tap(NTAG);
  expect(uids).toEqual([NTAG.id]);
});

test('a screen that unsubscribes late does not stop the next screen reading', () => {
  const reader = createReader('android');
  const unsubscribe = reader.subscribe(jest.fn());
  const uids = collectUids(reader);
  unsubscribe();
  tap(NTAG);
  expect(uids).toEqual([NTAG.id]);
});

test('the last unsubscribe ends reader mode', () => {
  createReader('android').subscribe(jest.fn())();
  expect(readerModeFlags).toBe(0);
});

test('an ISO 15693 wristband has the same UID on both platforms', async () => {
  const androidUids = collectUids(createReader('android'));
  tap({ id: '66554433221104E0', techTypes: ['android.nfc.tech.NfcV'] });
  NfcManager.getTag.mockResolvedValue({ id: 'E004112233445566', tech: 'iso15693' });
  expect(androidUids).toEqual([await createReader('ios').readUid('Prompt')]);
});

test.each(['UserCancel', 'Timeout'])('%s on iOS gives no UID and no error', async (errorName) => {
  NfcManager.requestTechnology.mockRejectedValue(new NfcError[errorName]());
  expect(await createReader('ios').readUid('Prompt')).toBeNull();
});

test('a failed reading on iOS still closes the session', async () => {
  NfcManager.getTag.mockRejectedValue(new Error('Tag connection lost'));
  await expect(createReader('ios').readUid('Prompt')).rejects.toThrow('Tag connection lost');
  expect(NfcManager.cancelTechnologyRequest).toHaveBeenCalled();
});
