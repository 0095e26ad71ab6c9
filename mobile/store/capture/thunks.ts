import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { captureEvents } from '../../domain/capture/reducer';
import { carrySettings, getPresetSettings } from '../../domain/capture/settings';
import type { SessionDetails, Tag } from '../../domain/records';
import { loadCaptureSettings } from '../../services/capture/settings-storage';
import { captureApi, type SessionChange } from '../api/capture';
import { entriesApi } from '../api/entries';
import { scaleLoadReleased } from '../scale-slice';
import type { ThunkExtra } from '../thunk';
import type { CaptureRootState } from './selectors';

type CaptureThunk<Result = void> = ThunkAction<
  Promise<Result>,
  CaptureRootState,
  ThunkExtra,
  UnknownAction
>;

/** Starts capturing in `session`, or refreshes its details when it is the current one. */
export function openSession(session: SessionDetails): CaptureThunk {
  return async (dispatch, getState, { services }) => {
    if (getState().capture.session?.id === session.id) {
      dispatch(captureEvents.sessionUpdated(session));
      return;
    }
    const storedSettings = await loadCaptureSettings(services.storage, session.id).catch(
      () => null,
    );
    const settings = storedSettings ?? getPresetSettings(session);
    dispatch(captureEvents.sessionOpened({ session, settings }));
  };
}

/** Continues in a new session with the same crew and mode, and returns its id. */
export function changeSession(request: SessionChange): CaptureThunk<string> {
  return async (dispatch, getState) => {
    const session = await dispatch(captureApi.endpoints.replaceSession.initiate(request)).unwrap();
    const settings = carrySettings(getState().capture.settings, request.session, session);
    dispatch(captureEvents.sessionOpened({ session, settings }));
    return session.id;
  };
}

/** The database answers in order, so workers reach the reducer in the order they were read. */
export function identifyTag(tag: Tag): CaptureThunk {
  return async (dispatch) => {
    const { data: worker, error } = await dispatch(
      captureApi.endpoints.resolveTag.initiate(tag, { track: false }),
    );
    if (error) dispatch(captureEvents.identificationRefused({ reason: 'lookupFailed' }));
    else if (worker) dispatch(captureEvents.workerIdentified({ ...worker, tag }));
    else dispatch(captureEvents.identificationRefused({ reason: 'unknownTag', tag }));
  };
}

/** Voids a delivery. If its load is still on the scale, another worker can then take it. */
export function undoEntries(ids: string[], reason: string): CaptureThunk {
  return async (dispatch, getState) => {
    const { lastSaved } = getState().capture;
    await dispatch(entriesApi.endpoints.voidEntries.initiate({ ids, reason })).unwrap();
    const isLastSaved = lastSaved !== null && lastSaved.entryIds[0] === ids[0];
    if (isLastSaved && lastSaved.loadId !== null) dispatch(scaleLoadReleased(lastSaved.loadId));
  };
}
