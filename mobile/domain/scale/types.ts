import type { MassUnit } from '../records';
import type { Mass } from './mass';

export type ProtocolId =
  | 'weightService'
  | 'statusHeader'
  | 'aAndD'
  | 'diniArgeo'
  | 'kernBalance'
  | 'kernKet'
  | 'ohaus'
  | 'adam'
  | 'mtSics'
  | 'casValue'
  | 'yaohuaA12'
  | 'yaohuaStx'
  | 'yaohuaReversed'
  | 'yaohuaForward';

/** A null property means that the frame does not state it. */
export interface WeightFrame {
  kind: 'weight';
  value: string;
  unit: MassUnit | null;
  isStable: boolean | null;
  isNet: boolean | null;
}

export type ScaleFrame = WeightFrame | { kind: 'overload' | 'underload' | 'error' };

/** `stale`: the scale has sent nothing recently, or sends too rarely for the stability rule. */
export type ScaleReading =
  | { status: 'stable' | 'unstable'; weight: Mass; isNet: boolean }
  | { status: 'overload' | 'underload' | 'error' | 'stale' };

export interface ScaleTarget {
  id: string;
  name: string;
  /** Null during pairing, until the protocol is detected or chosen. */
  protocol: ProtocolId | null;
  /** Applies until a frame states its unit. */
  unit: MassUnit;
}

export interface ScaleDevice extends ScaleTarget {
  protocol: ProtocolId;
  lastConnected: string | null;
}

/** What the phone remembers between launches. */
export interface ScaleSettings {
  device: ScaleDevice | null;
  tare: Mass | null;
  /** Only version 1.0.0 wrote this. The `recorded_load` table replaces it. */
  recordedWeight?: Mass | null;
}
