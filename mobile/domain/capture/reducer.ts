/**
 * Capture as a pure state machine. The store performs its effects: it saves while
 * `delivery.isSaving`, reads the scale while a weight is awaited, and plays each `cue`.
 *
 * Invariant: an identification never changes the workers of a delivery that has left the team
 * step. It is queued or refused, and the screen shows which.
 */

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SaveErrorCode } from '../errors';
import type { SessionDetails, Tag, WorkerDetails } from '../records';
import type { Measurement } from '../scale/weighing';
import { applyKey, type KeypadKey } from './keypad';
import { isAwaitingWeight, joinNames, listUnrecordedWorkers, MINIMUM_TEAM_SIZE } from './rules';
import {
  acceptWorker,
  askQuestion,
  createDelivery,
  deferWorker,
  endDelivery,
  getEditableDelivery,
  isBusy,
  refuseIdentification,
  requireSaveForWeight,
  serveQueue,
  serveWorker,
  setRefusal,
  startSaving,
} from './transitions';
import type {
  CaptureSettings,
  CaptureState,
  IdentifiedWorker,
  Question,
  Refusal,
  SavedDelivery,
} from './types';

const initialState: CaptureState = {
  session: null,
  settings: { mode: 'quantity', fixedQuantity: '1', containerCount: 1 },
  delivery: null,
  question: null,
  queue: [],
  refusal: null,
  saveError: null,
  lastSaved: null,
  lastTeam: [],
  workerCheck: null,
  newWorker: null,
  cue: null,
};

export const { actions: captureEvents, reducer: captureReducer } = createSlice({
  name: 'capture',
  initialState,
  reducers: {
    sessionOpened(
      state,
      { payload }: PayloadAction<{ session: SessionDetails; settings: CaptureSettings }>,
    ) {
      const nextState = { ...initialState, ...payload };
      const workerName = joinNames(listUnrecordedWorkers(state));
      if (workerName !== '') setRefusal(nextState, { reason: 'sessionChanged', workerName });
      return nextState;
    },
    sessionUpdated(state, { payload: session }: PayloadAction<SessionDetails>) {
      state.session = session;
    },
    settingsChanged(state, { payload }: PayloadAction<Partial<CaptureSettings>>) {
      Object.assign(state.settings, payload);
      const delivery = getEditableDelivery(state);
      // The weight was calculated with the previous container count.
      if (delivery) delivery.measurement = null;
    },
    screenLeft({ settings, session, lastSaved, lastTeam }) {
      return { ...initialState, settings, session, lastSaved, lastTeam };
    },

    workerIdentified(state, { payload: worker }: PayloadAction<IdentifiedWorker>) {
      if (!worker.active) {
        refuseIdentification(state, { reason: 'inactiveWorker', workerName: worker.fullName });
      } else if (isBusy(state)) {
        deferWorker(state, worker);
      } else {
        const previousCue = state.cue;
        state.refusal = null;
        if (state.workerCheck) state.workerCheck.worker = worker;
        else serveWorker(state, worker);
        // An automatic delivery sounds once, for its outcome.
        if (state.cue === previousCue && !state.delivery?.isAutomatic) {
          state.cue = { kind: 'identified' };
        }
      }
    },
    identificationRefused(state, { payload: refusal }: PayloadAction<Refusal>) {
      if (state.newWorker?.tag === null && refusal.reason === 'unknownTag') {
        state.newWorker.tag = refusal.tag;
        state.cue = { kind: 'identified' };
        return;
      }
      refuseIdentification(state, refusal);
      if (state.workerCheck) state.workerCheck.worker = null;
    },
    refusalDismissed(state) {
      state.refusal = null;
    },

    keyPressed(state, { payload: key }: PayloadAction<KeypadKey>) {
      const delivery = getEditableDelivery(state);
      if (!delivery || !state.session) return;
      delivery.typedQuantity = applyKey(delivery.typedQuantity, key, state.session.unit.decimals);
      delivery.acceptedQuestions = [];
      delivery.error = null;
    },
    inputChosen(state, { payload: step }: PayloadAction<'keypad' | 'scale'>) {
      const delivery = getEditableDelivery(state);
      if (!delivery) return;
      const { workers, typedQuantity } = delivery;
      state.delivery = { ...createDelivery(workers, step), typedQuantity };
    },
    deliveryCancelled(state) {
      if (getEditableDelivery(state)) endDelivery(state);
    },

    weightStabilized(state, { payload: measurement }: PayloadAction<Measurement>) {
      if (!isAwaitingWeight(state.delivery)) return;
      state.delivery.measurement = measurement;
      if (state.delivery.isAutomatic) startSaving(state);
    },
    /** Ends an automatic delivery, which would otherwise take whichever load came next. */
    recordedLoadDetected(state) {
      if (!state.delivery?.isAutomatic) return;
      setRefusal(state, {
        reason: 'loadNotRemoved',
        workerName: joinNames(state.delivery.workers),
      });
      endDelivery(state);
    },
    weighingTimedOut(state) {
      const { delivery } = state;
      if (!isAwaitingWeight(delivery)) return;
      // The worker may have left, so a weight that arrives later can be somebody else's.
      requireSaveForWeight(state);
      delivery.hasWeighingTimedOut = true;
      state.cue = { kind: 'confirmation' };
    },
    scaleDisconnected(state) {
      const delivery = getEditableDelivery(state);
      if (delivery?.step !== 'scale') return;
      delivery.measurement = null;
      delivery.isAutomatic = false;
    },

    saveRequested(state) {
      if (getEditableDelivery(state)) startSaving(state);
    },
    /** Takes the worker from the stored entry, which may have been corrected since its save. */
    repeatRequested(
      state,
      { payload }: PayloadAction<{ worker: WorkerDetails; quantity: string }>,
    ) {
      if (state.delivery || state.question) return;
      const { worker, quantity } = payload;
      const tag = state.lastSaved?.workers.find(({ id }) => id === worker.id)?.tag ?? null;
      state.delivery = {
        ...createDelivery([{ ...worker, tag }], 'keypad'),
        isAutomatic: true,
        typedQuantity: quantity,
        acceptedQuestions: ['duplicate', 'implausible'],
      };
      startSaving(state);
    },
    questionRaised(state, { payload: question }: PayloadAction<Question>) {
      if (!state.delivery) return;
      state.delivery.isSaving = false;
      askQuestion(state, question);
    },
    questionAccepted(state) {
      const { question } = state;
      state.question = null;
      if (question?.kind === 'otherContractor') {
        acceptWorker(state, question.worker);
        // The load can have changed while the question was open.
        requireSaveForWeight(state);
        serveQueue(state);
      } else if (question) {
        state.delivery?.acceptedQuestions.push(question.kind);
        startSaving(state);
      }
    },
    questionDeclined(state) {
      if (!state.question) return;
      state.question = null;
      if (state.delivery?.isAutomatic) state.delivery = null;
      serveQueue(state);
    },
    entrySaved(state, { payload }: PayloadAction<Omit<SavedDelivery, 'workers'>>) {
      if (!state.delivery) return;
      const { workers } = state.delivery;
      state.lastSaved = { ...payload, workers };
      if (workers.length >= MINIMUM_TEAM_SIZE) state.lastTeam = workers;
      state.cue = { kind: 'saved' };
      endDelivery(state);
    },
    saveFailed(state, { payload: code }: PayloadAction<SaveErrorCode>) {
      if (!state.delivery) return;
      state.saveError = { code };
      state.delivery.isSaving = false;
      state.delivery.isAutomatic = false;
      state.delivery.error = 'not_saved';
      state.cue = { kind: 'refused' };
    },

    teamStarted(state) {
      if (!isBusy(state)) state.delivery = createDelivery([], 'team');
    },
    lastTeamRestored(state) {
      if (!isBusy(state)) state.delivery = createDelivery(state.lastTeam, 'team');
    },
    teamMemberRemoved({ delivery }, { payload: workerId }: PayloadAction<string>) {
      if (delivery?.step !== 'team') return;
      delivery.workers = delivery.workers.filter(({ id }) => id !== workerId);
    },
    teamCompleted(state) {
      const delivery = getEditableDelivery(state);
      if (delivery?.step !== 'team' || delivery.workers.length < MINIMUM_TEAM_SIZE) return;
      const { mode, fixedQuantity } = state.settings;
      delivery.step = mode === 'weigh' ? 'scale' : 'keypad';
      if (mode === 'fixed') delivery.typedQuantity = fixedQuantity;
    },

    workerCheckStarted(state) {
      if (state.delivery || state.question) return;
      state.workerCheck = { worker: null };
      state.refusal = null;
    },
    workerCheckEnded(state) {
      state.workerCheck = null;
    },

    newWorkerStarted(state, { payload: tag }: PayloadAction<Tag | null>) {
      state.newWorker = { tag };
    },
    newWorkerEnded(state) {
      state.newWorker = null;
    },
  },
});
