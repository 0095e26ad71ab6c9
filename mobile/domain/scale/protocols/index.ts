import type { ProtocolId } from '../types';
import { parseAdamFrame } from './adam';
import { parseCasValueFrame } from './cas';
import { parseDiniArgeoFrame } from './dini-argeo';
import type { TextFrameParser } from './frame';
import { parseKernBalanceFrame, parseKernKetFrame } from './kern';
import { parseMtSicsFrame } from './mt-sics';
import { parseOhausFrame } from './ohaus';
import { parseStatusHeaderFrame } from './status-header';
import {
  parseYaohuaA12Frame,
  parseYaohuaForwardFrame,
  parseYaohuaReversedFrame,
  parseYaohuaStxFrame,
} from './yaohua';

export type SerialProtocolId = Exclude<ProtocolId, 'weightService'>;

interface SerialProtocol {
  delimiter: string;
  parseFrame: TextFrameParser;
  /** Asks for the current weight, and changes nothing on the scale. */
  pollCommand?: string;
}

const CRLF = '\r\n';
const ETX = '\x03';

/** In detection order: when several protocols accept a stream, the first is proposed. */
export const serialProtocols: Record<SerialProtocolId, SerialProtocol> = {
  statusHeader: { delimiter: CRLF, parseFrame: parseStatusHeaderFrame },
  aAndD: { delimiter: CRLF, parseFrame: parseStatusHeaderFrame, pollCommand: `Q${CRLF}` },
  diniArgeo: { delimiter: CRLF, parseFrame: parseDiniArgeoFrame, pollCommand: `READ${CRLF}` },
  kernBalance: { delimiter: CRLF, parseFrame: parseKernBalanceFrame, pollCommand: 'w' },
  kernKet: { delimiter: CRLF, parseFrame: parseKernKetFrame, pollCommand: `SI${CRLF}` },
  ohaus: { delimiter: CRLF, parseFrame: parseOhausFrame, pollCommand: `IP${CRLF}` },
  adam: { delimiter: CRLF, parseFrame: parseAdamFrame, pollCommand: `G${CRLF}` },
  mtSics: { delimiter: CRLF, parseFrame: parseMtSicsFrame, pollCommand: `SI${CRLF}` },
  casValue: { delimiter: CRLF, parseFrame: parseCasValueFrame },
  yaohuaA12: { delimiter: CRLF, parseFrame: parseYaohuaA12Frame },
  yaohuaStx: { delimiter: ETX, parseFrame: parseYaohuaStxFrame },
  yaohuaReversed: { delimiter: '=', parseFrame: parseYaohuaReversedFrame },
  yaohuaForward: { delimiter: '=', parseFrame: parseYaohuaForwardFrame },
};

export const serialProtocolIds = Object.keys(serialProtocols) as SerialProtocolId[];

/**
 * An unidentified scale gets only MT-SICS's query, because those scales are silent until asked.
 * Other vendors' queries could tare or zero it.
 */
export function getPollCommand(protocolId: ProtocolId | null): string | undefined {
  if (protocolId === 'weightService') return undefined;
  return serialProtocols[protocolId ?? 'mtSics'].pollCommand;
}

const PROTOCOLS_WITH_NET_MARK: ProtocolId[] = [
  'statusHeader',
  'aAndD',
  'diniArgeo',
  'ohaus',
  'adam',
  'yaohuaA12',
];

/** Whether frames of `protocolId` can state that the scale has subtracted a tare. */
export function hasNetMark(protocolId: ProtocolId): boolean {
  return PROTOCOLS_WITH_NET_MARK.includes(protocolId);
}
