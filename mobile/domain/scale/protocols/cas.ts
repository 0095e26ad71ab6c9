import type { ScaleFrame } from '../types';
import { createWeightFrame, ERROR_FRAME } from './frame';

const VALUE_FRAME = /^[-+ \d.]{8}$/;

/** Parses CAS's 10-byte frame, which has a value and no unit, status or checksum. */
export function parseCasValueFrame(text: string): ScaleFrame {
  return VALUE_FRAME.test(text) ? createWeightFrame(text, null) : ERROR_FRAME;
}
