import type { MassUnit } from '../records';
import type { ScaleFrame, ScaleReading, WeightFrame } from './types';

export const STABILITY_WINDOW_MILLISECONDS = 2000;
const STABLE_FRAME_COUNT = 3;

function isSameWeight(first: WeightFrame, second: WeightFrame): boolean {
  return first.value === second.value && first.unit === second.unit && first.isNet === second.isNet;
}

/**
 * Returns a function that turns each frame into a reading. A weight is stable after three identical
 * consecutive frames within 2 s, none of them flagged unstable by the scale.
 */
export function createStabilityFilter(
  defaultUnit: MassUnit,
): (frame: ScaleFrame, time: number) => ScaleReading {
  let samples: { frame: WeightFrame; time: number }[] = [];
  // Kern omits its unit from unstable frames only.
  let lastUnit = defaultUnit;

  return (frame, time) => {
    if (frame.kind !== 'weight') {
      samples = [];
      return { status: frame.kind };
    }
    const earlierSamples = samples.filter((sample) => isSameWeight(sample.frame, frame));
    samples = frame.isStable === false ? [] : [...earlierSamples, { frame, time }];

    lastUnit = frame.unit ?? lastUnit;
    const weight = { value: frame.value, unit: lastUnit };
    const isNet = frame.isNet === true;
    const firstSample = samples.at(-STABLE_FRAME_COUNT);
    if (!firstSample) return { status: 'unstable', weight, isNet };

    samples = samples.slice(-STABLE_FRAME_COUNT);
    const isWithinWindow = Math.abs(time - firstSample.time) <= STABILITY_WINDOW_MILLISECONDS;
    return isWithinWindow ? { status: 'stable', weight, isNet } : { status: 'stale' };
  };
}
