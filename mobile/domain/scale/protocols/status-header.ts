import type { ScaleFrame } from '../types';
import { createWeightFrame, ERROR_FRAME } from './frame';

const FRAME = new RegExp(
  [
    /^(?:\d\d)?/, // Dini Argeo's RS-485 address
    /(ST|US|OL|UL)[,;]/,
    /(?:(?:HI|OK|LO|--)[,;])?/, // A&D's comparator result
    /(?:(GS|NT|TR|PT|[GNT] )[,;])?/,
    /(?:[^]{2},(?=[^]{8} [A-Za-z ]{2}$))?/, // CAS's device id and lamp bytes
    /([-+ \d.,]*?)[,;]? *([A-Za-z]*) *$/,
  ]
    .map((part) => part.source)
    .join(''),
);

/** Returns the frame for a `status` of `OL` or `UL`, and null for a weight that is in range. */
export function getRangeFrame(status: string, numberText: string): ScaleFrame | null {
  if (status === 'UL') return { kind: 'underload' };
  if (status === 'OL') return { kind: numberText.includes('-') ? 'underload' : 'overload' };
  return null;
}

/** Parses the `ST,GS,<weight><unit>` family: A&D, CAS, Dini Argeo and Kern KXS. */
export function parseStatusHeaderFrame(text: string): ScaleFrame | null {
  if (text === 'OK') return null;
  const [, status, basis, number = '', unit = ''] = FRAME.exec(text) ?? [];
  if (status === undefined) return ERROR_FRAME;
  const rangeFrame = getRangeFrame(status, number);
  if (rangeFrame) return rangeFrame;
  if (basis === 'TR' || basis === 'PT' || basis === 'T ') return null;

  const isNet = basis === undefined ? null : basis.startsWith('N');
  return createWeightFrame(number, unit, { isStable: status === 'ST', isNet });
}
