/** The effects that the capture reducer's state asks for. They do not wait for a render. */

import {
  createListenerMiddleware,
  isAnyOf,
  type Middleware,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { captureEvents } from '../../domain/capture/reducer';
import { isAwaitingWeight, joinNames } from '../../domain/capture/rules';
import { getRecordedWeight, recordLoad, type SavedWeight } from '../../domain/scale/load';
import { storeCaptureSettings } from '../../services/capture/settings-storage';
import type { DataError } from '../api/base';
import { captureApi } from '../api/capture';
import { observeClock } from '../auth-thunks';
import { scaleLoadRecorded, selectScaleStatus } from '../scale-slice';
import type { ThunkExtra } from '../thunk';
import { getSavedWeight, listenForRecordedLoad } from './recorded-load';
import { selectSessionWeighing, type CaptureRootState } from './selectors';
import type { CaptureDispatch, EffectApi } from './types';

const WEIGHING_TIMEOUT_MILLISECONDS = 5000;

function isWeighing(state: CaptureRootState): boolean {
  return isAwaitingWeight(state.capture.delivery);
}

/** Marks a saved load as recorded. Returns the id that Undo may release, if any. */
function markLoadRecorded(
  savedWeight: SavedWeight,
  { dispatch, getState }: EffectApi,
): number | null {
  const { load } = getState().scale;
  dispatch(scaleLoadRecorded(savedWeight));
  // A load that was recorded before this delivery belongs to another entry.
  return load.isRecorded ? null : (savedWeight.loadId ?? load.id);
}

async function saveDelivery(_: UnknownAction, effectApi: EffectApi): Promise<void> {
  const { dispatch, getState } = effectApi;
  const { session, delivery } = getState().capture;
  if (!session || !delivery) return;

  const savedWeight = getSavedWeight(delivery, getState());
  const recordedWeight =
    savedWeight && getRecordedWeight(recordLoad(getState().scale, savedWeight));
  const request = { session, delivery, recordedWeight };
  const { data: result, error } = await dispatch(
    captureApi.endpoints.recordDelivery.initiate(request, { track: false }),
  );
  const isSaved = result !== undefined && 'entryIds' in result;
  const loadId = isSaved && savedWeight ? markLoadRecorded(savedWeight, effectApi) : null;
  const hasScreenBeenLeft = getState().capture.delivery !== delivery;
  if (hasScreenBeenLeft) return;

  if (!result) {
    // `createCaptureWrite` catches every exception, so RTK Query never serializes one.
    const { code } = error as DataError;
    dispatch(captureEvents.saveFailed(code));
    if (code === 'worker_inactive') {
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

async function runWeighingTimeout(
  _: UnknownAction,
  { dispatch, condition }: EffectApi,
): Promise<void> {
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
    CaptureDispatch,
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
      return runWeighingTimeout(action, effectApi);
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
  listenForRecordedLoad(startListening);
  return middleware as Middleware;
}
