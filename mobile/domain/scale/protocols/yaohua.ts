import type { ScaleFrame } from '../types';
import { createWeightFrame, ERROR_FRAME } from './frame';

const A12_FRAME = /^W([GN])([-\d.]{7})([a-z]{2})[0-9A-F]{2}$/;
const STX_FRAME = /^\x02([+-])(\d{6})([0-4])[0-9A-F]{2}$/;
const EQUALS_FRAME = /^[-0][\d.]{7}$/;

/** The last two characters are the XOR of all earlier ones, in hexadecimal. */
function hasValidChecksum(text: string): boolean {
  const checksum = [...text.slice(0, -2)].reduce((xor, char) => xor ^ char.charCodeAt(0), 0);
  return checksum === parseInt(text.slice(-2), 16);
}

export function parseYaohuaA12Frame(text: string): ScaleFrame {
  if (text.trim() === 'OL23') return { kind: 'overload' };
  if (text.trim() === 'LO23') return { kind: 'underload' };

  const [, basis, number, unit = ''] = A12_FRAME.exec(text) ?? [];
  if (number === undefined || !hasValidChecksum(text)) return ERROR_FRAME;
  return createWeightFrame(number, unit, { isNet: basis === 'N' });
}

/** Parses STX, a sign, six digits, the number of decimals and a checksum. */
export function parseYaohuaStxFrame(text: string): ScaleFrame {
  const [, sign, digits, decimals] = STX_FRAME.exec(text) ?? [];
  if (digits === undefined || !hasValidChecksum(text.slice(1))) return ERROR_FRAME;

  const pointIndex = digits.length - Number(decimals);
  const fraction = decimals === '0' ? '' : `.${digits.slice(pointIndex)}`;
  return createWeightFrame(`${sign}${digits.slice(0, pointIndex)}${fraction}`, null);
}

/** Parses the eight characters between two `=` signs, sign first. */
export function parseYaohuaForwardFrame(text: string): ScaleFrame {
  return EQUALS_FRAME.test(text) ? createWeightFrame(text, null) : ERROR_FRAME;
}

export function parseYaohuaReversedFrame(text: string): ScaleFrame {
  return parseYaohuaForwardFrame([...text].reverse().join(''));
}
