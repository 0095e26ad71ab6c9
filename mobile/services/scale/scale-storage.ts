import type { ScaleSettings } from '../../domain/scale/types';
import type { KeyValueStorage } from '../storage/types';

export const SCALE_STORAGE_KEY = 'scale';

export async function loadScaleSettings(storage: KeyValueStorage): Promise<ScaleSettings> {
  const json = await storage.getItem(SCALE_STORAGE_KEY);
  if (json === null) return { device: null, tare: null };
  return JSON.parse(json) as ScaleSettings;
}

export function saveScaleSettings(
  storage: KeyValueStorage,
  settings: ScaleSettings,
): Promise<void> {
  return storage.setItem(SCALE_STORAGE_KEY, JSON.stringify(settings));
}
