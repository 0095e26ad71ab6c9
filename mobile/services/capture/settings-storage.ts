import type { CaptureSettings } from '../../domain/capture/types';
import type { KeyValueStorage } from '../storage/types';

const STORAGE_KEY = 'captureSettings';

interface StoredSettings {
  sessionId: string;
  settings: CaptureSettings;
}

/** Keeps the settings of one session, so that a restart does not change what a tap does. */
export function storeCaptureSettings(
  storage: KeyValueStorage,
  stored: StoredSettings,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(stored));
}

export async function loadCaptureSettings(
  storage: KeyValueStorage,
  sessionId: string,
): Promise<CaptureSettings | null> {
  const stored = JSON.parse(
    (await storage.getItem(STORAGE_KEY)) ?? 'null',
  ) as StoredSettings | null;
  return stored?.sessionId === sessionId ? stored.settings : null;
}
