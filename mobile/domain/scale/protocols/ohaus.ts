import type { ScaleFrame } from '../types';
import { createWeightFrame, ERROR_FRAME } from './frame';

// Indicators put the sign before a 7-character field; balances put it next to the digits.
const FRAME = /^(- [ \d.]{7}| +-?[\d.]+) ([a-z]+) *(\?)? *(G|B|NET|N|PT|T)? *$/;

export function parseOhausFrame(text: string): ScaleFrame | null {
  const [, number, unit = '', unstableMark, legend] = FRAME.exec(text) ?? [];
  if (number === undefined) return ERROR_FRAME;
  if (legend === 'T' || legend === 'PT') return null;

  const isNet = legend === undefined ? null : legend.startsWith('N');
  return createWeightFrame(number, unit, { isStable: unstableMark === undefined, isNet });
}
