import { isManual } from '../../domain/capture/rules';
import { getWeighingOptions } from '../../domain/capture/settings';
import type { CaptureState, Delivery } from '../../domain/capture/types';
import type { Weighing } from '../../domain/scale/weighing';
import { selectWeighing, type ScaleState } from '../scale-slice';
import type { ThunkState } from '../thunk';

/** The part of the state that Capture reads. `RootState` would be a circular type. */
export interface CaptureRootState extends ThunkState {
  capture: CaptureState;
  scale: ScaleState;
}

/** Returns null for an automatic delivery, which changes no panel. */
export function selectManualDelivery({ capture }: CaptureRootState): Delivery | null {
  return isManual(capture.delivery) ? capture.delivery : null;
}

/** Returns the live weighing in the session's unit, or null when that unit is not a weight. */
export function selectSessionWeighing(state: CaptureRootState): Weighing | null {
  const { session, settings } = state.capture;
  const options = session && getWeighingOptions(session, settings);
  return options && selectWeighing(state, options);
}
