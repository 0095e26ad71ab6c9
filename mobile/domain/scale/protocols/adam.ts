import type { ScaleFrame } from '../types';
import { createWeightFrame, ERROR_FRAME } from './frame';

// Continuous output starts with an address letter, S when stable, and N when there is no error.
const FRAME = /^(?:[A-Z]([A-Z])N)?([GN])\/W:?([-+ \d.]+)([a-z]+) *$/i;
const ADDRESS_OR_TARE_LINE = /^(add|T\/W):/i;

/** Parses Adam CPWplus output, such as `G/W: + 2.00 kg`. */
export function parseAdamFrame(text: string): ScaleFrame | null {
  if (ADDRESS_OR_TARE_LINE.test(text)) return null;
  const [, stability, basis, number, unit = ''] = FRAME.exec(text) ?? [];
  if (number === undefined) return ERROR_FRAME;

  const isStable = stability === undefined ? null : stability === 'S';
  return createWeightFrame(number, unit, { isStable, isNet: basis === 'N' });
}
