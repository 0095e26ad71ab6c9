import Big from 'big.js';

import { countDecimals } from '../mass';
import type { ScaleFrame } from '../types';
import { createWeightFrame, ERROR_FRAME } from './frame';
import { getRangeFrame, parseStatusHeaderFrame } from './status-header';

// Status, scale number, gross weight with its unit, tare with the same unit.
const GROSS_AND_TARE_FRAME =
  /^(?:\d\d)?(ST|US|OL|UL),\d,([- \d.]{10}) ?([a-z]+),(?:PT| {2})([ \d.]{10}) ?\3$/i;
// Scale number, status, net weight, tare, two counters, unit.
const NET_AND_TARE_FRAME =
  /^(?:\d\d)?\d,(ST|US|OL|UL),([- \d.]{10}),(?:PT| {2})([ \d.]{10})(?:,[ \d.]{10}){2}, ?([a-z]+)$/i;

/** Returns the weight that the scale displays, which is what every other format sends. */
function subtractTare(gross: ScaleFrame, tareText: string): ScaleFrame {
  if (gross.kind !== 'weight' || Number(tareText) === 0) return gross;
  const tare = createWeightFrame(tareText, null);
  if (tare.kind !== 'weight') return ERROR_FRAME;
  const value = new Big(gross.value).minus(tare.value).toFixed(countDecimals(gross.value));
  return { ...gross, value, isNet: true };
}

/** Parses the standard string and the two extended strings, which also carry the scale's tare. */
export function parseDiniArgeoFrame(text: string): ScaleFrame | null {
  const grossMatch = GROSS_AND_TARE_FRAME.exec(text);
  if (grossMatch) {
    const [, status = '', number = '', unit = '', tare = ''] = grossMatch;
    const gross = createWeightFrame(number, unit, { isStable: status === 'ST', isNet: false });
    return getRangeFrame(status, number) ?? subtractTare(gross, tare);
  }
  const netMatch = NET_AND_TARE_FRAME.exec(text);
  if (netMatch) {
    const [, status = '', number = '', tare = '', unit = ''] = netMatch;
    const flags = { isStable: status === 'ST', isNet: Number(tare) !== 0 };
    return getRangeFrame(status, number) ?? createWeightFrame(number, unit, flags);
  }
  return parseStatusHeaderFrame(text);
}
