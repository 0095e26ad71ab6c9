import type { ScaleFrame } from '../types';
import { createWeightFrame, ERROR_FRAME } from './frame';

// A marker, the sign and 10 value characters, a space and 3 unit characters.
const BALANCE_FRAME = /^[ M]([- \d.]{11}) ([a-z ]{3})$/;
// The echoed command, the stability mark, a space, the sign and 9 value characters, then the unit.
const KET_FRAME = /^S[I ] ([? ]) ([- \d.]{10}) ([a-z ]{3})$/;

/** Parses Kern's 18-byte frame, whose unit is blank while the weight is unstable. */
export function parseKernBalanceFrame(text: string): ScaleFrame {
  const [, number, paddedUnit = ''] = BALANCE_FRAME.exec(text) ?? [];
  if (number === undefined) return ERROR_FRAME;
  const unit = paddedUnit.trim() || null;
  return createWeightFrame(number, unit, { isStable: unit !== null });
}

export function parseKernKetFrame(text: string): ScaleFrame {
  const [, stabilityMark, number, paddedUnit = ''] = KET_FRAME.exec(text) ?? [];
  if (number === undefined) return ERROR_FRAME;
  return createWeightFrame(number, paddedUnit.trim(), { isStable: stabilityMark !== '?' });
}
