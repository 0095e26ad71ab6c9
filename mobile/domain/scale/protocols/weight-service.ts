import Big from 'big.js';

import type { ScaleFrame } from '../types';
import { createWeightFrame, ERROR_FRAME } from './frame';

const POUNDS_FLAG = 0x01;
// Reserved by the standard. Detecto sets it, with a weight of 0, for a negative load.
const BELOW_ZERO_FLAG = 0x10;
const MEASUREMENT_FAILED = 0xffff;

/** Parses a Bluetooth SIG Weight Measurement (0x2A9D): flags, then a little-endian uint16. */
export function parseWeightMeasurement(bytes: Uint8Array): ScaleFrame {
  const [flags = 0, lowByte = 0, highByte] = bytes;
  if (highByte === undefined) return ERROR_FRAME;

  const count = lowByte | (highByte << 8);
  if (count === MEASUREMENT_FAILED) return ERROR_FRAME;
  if (flags & BELOW_ZERO_FLAG && count === 0) return { kind: 'underload' };
  return flags & POUNDS_FLAG
    ? createWeightFrame(new Big(count).times('0.01').toFixed(2), 'lb')
    : createWeightFrame(new Big(count).times('0.005').toFixed(3), 'kg');
}
