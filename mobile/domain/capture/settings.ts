import Big from 'big.js';

import type { MassUnit, SessionDetails, Unit } from '../records';
import type { WeighingOptions } from '../scale/weighing';
import type { CaptureSettings } from './types';

export function canWeigh(unit: Unit): unit is Unit & { massUnit: MassUnit } {
  return unit.isWeight && unit.massUnit !== null;
}

/** Returns the settings that the back office preset for the session's task. */
export function getPresetSettings({ task, unit }: SessionDetails): CaptureSettings {
  const isPresetUsable = task.captureMode !== 'weigh' || canWeigh(unit);
  return {
    mode: isPresetUsable ? task.captureMode : 'quantity',
    fixedQuantity: new Big(task.fixedQuantity ?? 1).toFixed(),
    containerCount: 1,
  };
}

/** Keeps as much of `settings` as still applies when the work moves to `nextSession`. */
export function carrySettings(
  settings: CaptureSettings,
  session: SessionDetails,
  nextSession: SessionDetails,
): CaptureSettings {
  if (nextSession.taskId === session.taskId) return settings;

  const preset = getPresetSettings(nextSession);
  const hasOwnQuantity = nextSession.task.fixedQuantity !== null;
  const keepsQuantity = !hasOwnQuantity && nextSession.unit.id === session.unit.id;
  const isModeUsable = {
    quantity: true,
    fixed: hasOwnQuantity || keepsQuantity,
    weigh: canWeigh(nextSession.unit),
  }[settings.mode];
  return {
    ...preset,
    mode: isModeUsable ? settings.mode : preset.mode,
    fixedQuantity: keepsQuantity ? settings.fixedQuantity : preset.fixedQuantity,
  };
}

/** Returns null when the session's unit is not a weight. */
export function getWeighingOptions(
  { task, unit }: SessionDetails,
  { containerCount }: CaptureSettings,
): WeighingOptions | null {
  if (!canWeigh(unit)) return null;
  return {
    massUnit: unit.massUnit,
    decimals: unit.decimals,
    containerTare:
      task.containerTare && new Big(task.containerTare).times(containerCount).toFixed(),
  };
}

/** Returns the quantity that one tap adds for the last worker, or null where none is implied. */
export function getRepeatQuantity(unit: Unit, settings: CaptureSettings): string | null {
  if (settings.mode === 'fixed') return settings.fixedQuantity;
  return unit.isWeight ? null : '1';
}
