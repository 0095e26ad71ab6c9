import type { ScaleFrame } from '../types';
import { createWeightFrame, ERROR_FRAME } from './frame';

const WEIGHT_REPLY = /^S ([SD]) ([- \d.]+) ([a-z]+) *$/;
const OTHER_COMMAND_REPLY = /^[A-Z]\w* A\b/;

/**
 * Parses replies to the MT-SICS and Kern KCP command `SI`. A reply looks the same with and without
 * a tare on the scale, so `isNet` is unknown.
 */
export function parseMtSicsFrame(text: string): ScaleFrame | null {
  if (text === 'S +') return { kind: 'overload' };
  if (text === 'S -') return { kind: 'underload' };
  if (OTHER_COMMAND_REPLY.test(text)) return null;

  const [, stability, number, unit = ''] = WEIGHT_REPLY.exec(text) ?? [];
  if (number === undefined) return ERROR_FRAME;
  return createWeightFrame(number, unit, { isStable: stability === 'S' });
}
