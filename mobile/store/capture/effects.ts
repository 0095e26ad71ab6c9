/** The effects that the capture reducer's state asks for. They do not wait for a render. */

import {
  createListenerMiddleware,
  isAnyOf,
  type ListenerEffectAPI,
  type Middleware,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { captureEvents } from '../../domain/capture/reducer';
import { isAwaitingWeight, joinNames } from '../../domain/capture/rules';
import { getWeighingOptions } from '../../domain/capture/settings';
import type { Delivery } from '../../domain/capture/types';
import { getGrossWeight } from '../../domain/scale/weighing';
import { storeCaptureSettings } from '../../services/capture/settings-storage';
import { captureApi } from '../api/capture';
import { observeClock } from '../auth-thunks';
import { scaleLoadRecorded, selectScaleStatus, typedWeightRecorded } from '../scale-slice';
import type { ThunkExtra } from '../thunk';
import { selectSessionWeighing, type CaptureRootState } from './selectors';

const WEIGHING_TIMEOUT_MILLISECONDS = 5000;

type Dispatch = ThunkDispatch<CaptureRootState, ThunkExtra, UnknownAction>;
type EffectApi = ListenerEffectAPI<CaptureRootState, Dispatch, ThunkExtra>;

function isWeighing(state: CaptureRootState): boolean {
  return isAwaitingWeight(state.capture.delivery);
}

/** Marks the load of a saved delivery as recorded. Returns the id that Undo may release, if any. */
function recordLoad(delivery: Delivery, { dispatch, getState }: EffectApi): number | null {
  if (delivery.measurement) {
    dispatch(scaleLoadRecorded(delivery.measurement.loadId));
    return delivery.measurement.loadId;
  }
  const { capture, scale } = getState();
  const options = capture.session && getWeighingOptions(capture.session, capture.settings);
  if (!options || !scale.device) return null;
  dispatch(typedWeightRecorded(getGrossWeight(delivery.typedQuantity, scale.tare, options)));
  // A load that was recorded before this delivery belongs to another entry.
  return scale.load.isRecorded ? null : scale.load.id;
}

async function saveDelivery(_: UnknownAction, effectApi: EffectApi): Promise<void> {
  const { dispatch, getState } = effectApi;
  const { session, delivery } = getState().capture;
  if (!session || !delivery) return;

  const { data: result, error } = await dispatch(
    captureApi.endpoints.recordDelivery.initiate({ session, delivery }, { track: false }),
  );
  const loadId = result && 'entryIds' in result ? recordLoad(delivery, effectApi) : null;
  const hasScreenBeenLeft = getState().capture.delivery !== delivery;
  if (hasScreenBeenLeft) return;

  if (!result) {
    dispatch(captureEvents.saveFailed());
    if (error && 'code' in error && error.code === 'worker_inactive') {
      const workerName = joinNames(delivery.workers);
      dispatch(captureEvents.identificationRefused({ reason: 'inactiveWorker', workerName }));
    }
    // The cause may be a sign-in that expired since the clock was last observed.
    await dispatch(observeClock());
  } else if ('question' in result) {
    dispatch(captureEvents.questionRaised(result.question));
  } else {
    dispatch(captureEvents.entrySaved({ entryIds: result.entryIds, loadId }));
  }
}

function readScale(_: UnknownAction, { dispatch, getState }: EffectApi): void {
  const weighing = selectSessionWeighing(getState());
  if (weighing?.status === 'stable') {
    dispatch(captureEvents.weightStabilized(weighing.measurement));
  } else if (weighing?.status === 'alreadyRecorded' && getState().capture.delivery?.isAutomatic) {
    dispatch(captureEvents.recordedLoadDetected());
  }
}

async function limitWeighing(_: UnknownAction, { dispatch, condition }: EffectApi): Promise<void> {
  const hasEnded = await condition(
    (__, state) => !isWeighing(state),
    WEIGHING_TIMEOUT_MILLISECONDS,
  );
  if (!hasEnded) dispatch(captureEvents.weighingTimedOut());
}

async function storeSettings(_: UnknownAction, { getState, extra }: EffectApi): Promise<void> {
  const { session, settings } = getState().capture;
  if (session)
    await storeCaptureSettings(extra.services.storage, { sessionId: session.id, settings });
}

export function createCaptureMiddleware(extra: ThunkExtra): Middleware {
  const { middleware, startListening } = createListenerMiddleware<
    CaptureRootState,
    Dispatch,
    ThunkExtra
  >({ extra });

  startListening({
    predicate: (_, { capture }, previous) =>
      capture.delivery?.isSaving === true && capture.delivery !== previous.capture.delivery,
    effect: saveDelivery,
  });
  // Registered before `readScale`, so that it sees a weighing that ends at once.
  startListening({
    predicate: (action, state, previous) =>
      isWeighing(state) && (!isWeighing(previous) || captureEvents.inputChosen.match(action)),
    effect: (action, effectApi) => {
      effectApi.cancelActiveListeners();
      return limitWeighing(action, effectApi);
    },
  });
  startListening({ predicate: (_, state) => isWeighing(state), effect: readScale });
  startListening({
    predicate: (_, state, previous) =>
      selectScaleStatus(previous) === 'connected' && selectScaleStatus(state) !== 'connected',
    effect: (_, { dispatch }) => void dispatch(captureEvents.scaleDisconnected()),
  });
  startListening({
    matcher: isAnyOf(captureEvents.settingsChanged, captureEvents.sessionOpened),
    effect: storeSettings,
  });
  return middleware as Middleware;
}
