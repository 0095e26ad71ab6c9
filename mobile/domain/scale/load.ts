import Big from 'big.js';

import { convertToGrams, type Mass } from './mass';
import type { ScaleReading } from './types';

/** What is on the scale. Its `id` changes when it is taken off, so it can be recorded only once. */
export interface Load {
  id: number;
  /** The last stable or typed gross weight. Readings do not change it once it is recorded. */
  weight: Mass | null;
  isRecorded: boolean;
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

/**
 * Records a weight that was typed instead of read. While an earlier recorded load may still be on
 * the scale, the lighter weight applies, so that neither load counts as removed too early.
 */
export function recordTypedWeight(load: Load, typedWeight: Mass): Load {
  const recordedWeight = getRecordedWeight(load);
  if (recordedWeight && convertToGrams(recordedWeight).lt(convertToGrams(typedWeight))) return load;
  return { ...load, weight: typedWeight, isRecorded: true };
}

export function getRecordedWeight(load: Load): Mass | null {
  return load.isRecorded ? load.weight : null;
}

/** Returns the weight of `reading` if it is stable and above zero. */
export function getStableLoad(reading: ScaleReading): Mass | null {
  return reading.status === 'stable' && new Big(reading.weight.value).gt(0) ? reading.weight : null;
}
