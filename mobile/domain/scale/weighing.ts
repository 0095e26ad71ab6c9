import Big from 'big.js';

import { QUANTITY_DECIMALS } from '../decimals';
import type { MassUnit } from '../records';
import type { Load } from './load';
import { convertFromGrams, convertToGrams, type Mass } from './mass';
import type { ScaleReading } from './types';

export interface WeighingOptions {
  /** The task's unit. Every figure of the weighing is in this unit. */
  massUnit: MassUnit;
  decimals: number;
  /** Replaces the tare set in Scale Pairing. */
  containerTare?: string | null;
}

export interface Measurement {
  /** Gross minus tare, rounded once to the unit's decimals. */
  quantity: string;
  grossWeight: string;
  tare: string;
  scaleDeviceId: string;
  loadId: number;
}

/** `doubleTare`: the scale reports a net weight while the app also holds a tare. */
export type WeighingRefusal =
  | 'disconnected'
  | 'stale'
  | 'error'
  | 'overload'
  | 'negative'
  | 'empty'
  | 'doubleTare'
  | 'alreadyRecorded';

/** Only a `stable` weighing may be saved. */
export type Weighing =
  | { status: 'stable' | 'unstable'; measurement: Measurement }
  | { status: WeighingRefusal; measurement: null };

export interface ScaleSnapshot {
  /** Null unless the paired scale is connected. */
  deviceId: string | null;
  reading: ScaleReading;
  tare: Mass | null;
  load: Load;
}

function refuseWeighing(status: WeighingRefusal): Weighing {
  return { status, measurement: null };
}

function getTareGrams(scaleTare: Mass | null, { massUnit, containerTare }: WeighingOptions): Big {
  const tare = containerTare ? { value: containerTare, unit: massUnit } : scaleTare;
  return tare ? convertToGrams(tare) : new Big(0);
}

/** Returns what the scale reads for a net `quantity` in the task's unit. */
export function getGrossWeight(
  quantity: string,
  scaleTare: Mass | null,
  options: WeighingOptions,
): Mass {
  const netGrams = convertToGrams({ value: quantity, unit: options.massUnit });
  return { value: netGrams.plus(getTareGrams(scaleTare, options)).toFixed(), unit: 'g' };
}

export function evaluateWeighing(scale: ScaleSnapshot, options: WeighingOptions): Weighing {
  const { deviceId, reading, load } = scale;
  const { massUnit, decimals } = options;
  if (deviceId === null) return refuseWeighing('disconnected');
  if (!('weight' in reading)) {
    return refuseWeighing(reading.status === 'underload' ? 'negative' : reading.status);
  }

  const tareGrams = getTareGrams(scale.tare, options);
  const grossGrams = convertToGrams(reading.weight);
  const quantity = convertFromGrams(grossGrams.minus(tareGrams), massUnit, decimals);
  if (reading.isNet && tareGrams.gt(0)) return refuseWeighing('doubleTare');
  if (grossGrams.lt(0)) return refuseWeighing('negative');
  if (new Big(quantity).lte(0)) return refuseWeighing('empty');
  if (load.isRecorded) return refuseWeighing('alreadyRecorded');

  return {
    status: reading.status,
    measurement: {
      quantity,
      grossWeight: convertFromGrams(grossGrams, massUnit, QUANTITY_DECIMALS),
      tare: convertFromGrams(tareGrams, massUnit, QUANTITY_DECIMALS),
      scaleDeviceId: deviceId,
      loadId: load.id,
    },
  };
}
