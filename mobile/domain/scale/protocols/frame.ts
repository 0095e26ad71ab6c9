import Big from 'big.js';

import { countDecimals, massUnits } from '../mass';
import type { ScaleFrame, WeightFrame } from '../types';

/** Returns null for a frame that says nothing about the load, such as a tare or an acknowledgement. */
export type TextFrameParser = (text: string) => ScaleFrame | null;

export const ERROR_FRAME: ScaleFrame = { kind: 'error' };

// The sign can be detached from the digits, and the decimal separator can be a comma.
const SIGNED_NUMBER = /^ *([+-]?) *(\d+(?:[.,]\d+)?) *$/;

/** Returns an error frame unless `numberText` is a number and `unitText` is a mass unit or null. */
export function createWeightFrame(
  numberText: string,
  unitText: string | null,
  { isStable = null, isNet = null }: Partial<Pick<WeightFrame, 'isStable' | 'isNet'>> = {},
): ScaleFrame {
  const [, sign, digits] = SIGNED_NUMBER.exec(numberText) ?? [];
  const unit = unitText === null ? null : massUnits.find((name) => name === unitText.toLowerCase());
  if (digits === undefined || unit === undefined) return ERROR_FRAME;

  const magnitude = digits.replace(',', '.');
  const value = new Big(magnitude).times(sign === '-' ? -1 : 1).toFixed(countDecimals(magnitude));
  return { kind: 'weight', value, unit, isStable, isNet };
}
