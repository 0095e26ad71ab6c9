import { serialProtocolIds, serialProtocols } from './protocols';
import { parseWeightMeasurement } from './protocols/weight-service';
import type { ProtocolId, ScaleFrame } from './types';

const MAXIMUM_FRAME_LENGTH = 64;
const DETECTION_FRAME_COUNT = 2;

/** Takes each notification's bytes, and returns the frames that they complete. */
export type FrameDecoder = (bytes: Uint8Array) => ScaleFrame[];

/** Drops the text before the first delimiter, since a truncated `20.50` would read as `0.50`. */
function createFrameSplitter(delimiter: string): (bytes: Uint8Array) => string[] {
  let buffer = '';
  let isPartialFrame = true;
  return (bytes) => {
    const frames: string[] = [];
    for (const byte of bytes) {
      // Bit 7 is the parity bit of an indicator that sends 7 data bits.
      buffer += String.fromCharCode(byte & 0x7f);
      if (buffer.endsWith(delimiter)) {
        if (!isPartialFrame) frames.push(buffer.slice(0, -delimiter.length));
        buffer = '';
        isPartialFrame = false;
      } else if (buffer.length > MAXIMUM_FRAME_LENGTH) {
        buffer = buffer.slice(-delimiter.length);
        isPartialFrame = true;
      }
    }
    return frames;
  };
}

export function createFrameDecoder(protocolId: ProtocolId): FrameDecoder {
  if (protocolId === 'weightService') return (bytes) => [parseWeightMeasurement(bytes)];

  const { delimiter, parseFrame } = serialProtocols[protocolId];
  const splitFrames = createFrameSplitter(delimiter);
  return (bytes) => splitFrames(bytes).flatMap((text) => (text.trim() && parseFrame(text)) || []);
}

/** Returns a function that takes a serial stream, and names its protocol once one reads weights. */
export function createProtocolDetector(): (bytes: Uint8Array) => ProtocolId | null {
  const candidates = serialProtocolIds.map((id) => ({
    id,
    decode: createFrameDecoder(id),
    weightCount: 0,
  }));
  return (bytes) => {
    for (const candidate of candidates) {
      candidate.weightCount += candidate
        .decode(bytes)
        .filter(({ kind }) => kind === 'weight').length;
    }
    return candidates.find(({ weightCount }) => weightCount >= DETECTION_FRAME_COUNT)?.id ?? null;
  };
}
