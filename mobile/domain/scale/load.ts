import Big from 'big.js';

import { convertToGrams, type Mass } from './mass';
import type { ScaleReading } from './types';

/** What is on the scale. Its `id` changes when it is taken off, so it can be recorded only once. */
export interface Load {
  id: number;
  /** The last stable gross weight, or the saved one once the load is recorded. */
  weight: Mass | null;
  isRecorded: boolean;
}

export interface SavedWeight {
  grossWeight: Mass;
  /** Null when the weight was typed, or was read before the app restarted. */
  loadId: number | null;
}

export const INITIAL_LOAD: Load = { id: 0, weight: null, isRecorded: false };

/**
 * A load is off once the scale reads less than half of its net weight. An unstable reading counts,
 * because a quick swap of two crates never settles at zero.
 */
function isRemoved(loadWeight: Mass, reading: ScaleReading, tare: Mass | null): boolean {
  if (!('weight' in reading)) return reading.status === 'underload';
  const loadGrams = convertToGrams(loadWeight);
  const tareGrams = tare ? convertToGrams(tare) : new Big(0);
  const emptyGrams = tareGrams.lt(loadGrams) ? tareGrams : new Big(0);
  return convertToGrams(reading.weight).lt(loadGrams.plus(emptyGrams).div(2));
}

export function trackLoad(load: Load, reading: ScaleReading, tare: Mass | null): Load {
  const current =
    load.weight && isRemoved(load.weight, reading, tare)
      ? { ...INITIAL_LOAD, id: load.id + 1 }
      : load;
  if (reading.status !== 'stable' || current.isRecorded) return current;
  return { ...current, weight: reading.weight };
}

/** The lighter weight applies while an earlier recorded load may remain, so neither leaves early. */
function recordTypedWeight(load: Load, typedWeight: Mass): Load {
  const recordedWeight = getRecordedWeight(load);
  if (recordedWeight && convertToGrams(recordedWeight).lt(convertToGrams(typedWeight))) return load;
  return { ...load, weight: typedWeight, isRecorded: true };
}

/** Returns the load after a save. A scale that reads far less than a typed weight does not hold it. */
export function recordLoad(
  { load, reading, tare }: { load: Load; reading: ScaleReading; tare: Mass | null },
  { grossWeight, loadId }: SavedWeight,
): Load {
  if (loadId === null) return trackLoad(recordTypedWeight(load, grossWeight), reading, tare);
  return loadId === load.id ? { ...load, weight: grossWeight, isRecorded: true } : load;
}

export function getRecordedWeight(load: Load): Mass | null {
  return load.isRecorded ? load.weight : null;
}

/** Returns the weight of `reading` if it is stable and above zero. */
export function getStableLoad(reading: ScaleReading): Mass | null {
  return reading.status === 'stable' && new Big(reading.weight.value).gt(0) ? reading.weight : null;
}
