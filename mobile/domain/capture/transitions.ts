/** Steps that several events of the capture reducer share. Each mutates an Immer draft. */

import { findDeliveryError, isAwaitingWeight, isOutsideCrew } from './rules';
import type { CaptureState, Delivery, IdentifiedWorker, Question, Refusal } from './types';

export function createDelivery(workers: IdentifiedWorker[], step: Delivery['step']): Delivery {
  return {
    workers,
    step,
    isAutomatic: false,
    typedQuantity: '',
    measurement: null,
    hasWeighingTimedOut: false,
    acceptedQuestions: [],
    error: null,
    isSaving: false,
  };
}

/** Returns the delivery unless a save or a question holds it. */
export function getEditableDelivery(state: CaptureState): Delivery | null {
  return state.question || state.delivery?.isSaving ? null : state.delivery;
}

export function setRefusal(state: CaptureState, refusal: Refusal): void {
  state.refusal = refusal;
  state.cue = { kind: 'refused' };
}

export function askQuestion(state: CaptureState, question: Question): void {
  state.question = question;
  state.cue = { kind: 'confirmation' };
}

export function startSaving(state: CaptureState): void {
  const { delivery, session } = state;
  if (!delivery || !session) return;
  delivery.error = findDeliveryError(delivery, session.unit);
  delivery.isSaving = delivery.error === null;
  if (delivery.error) {
    delivery.isAutomatic = false;
    state.cue = { kind: 'refused' };
  }
}

/** Makes the awaited weight need a tap on Save, for when it may not be this worker's load. */
export function requireSaveForWeight({ delivery }: CaptureState): void {
  if (isAwaitingWeight(delivery)) delivery.isAutomatic = false;
}

/** Refuses a tap. Whoever tapped may still put a load on the scale. */
export function refuseIdentification(state: CaptureState, refusal: Refusal): void {
  setRefusal(state, refusal);
  requireSaveForWeight(state);
}

/** Whether a worker who is identified now has to wait. */
export function isBusy({ question, delivery }: CaptureState): boolean {
  return question !== null || (delivery !== null && delivery.step !== 'team');
}

/** Adds `worker`, who has passed every check, to the team or starts their delivery. */
export function acceptWorker(state: CaptureState, worker: IdentifiedWorker): void {
  const { mode, fixedQuantity } = state.settings;
  if (state.delivery) {
    const team = state.delivery.workers;
    if (!team.some(({ id }) => id === worker.id)) team.push(worker);
  } else if (mode === 'quantity') {
    state.delivery = createDelivery([worker], 'keypad');
  } else if (mode === 'fixed') {
    const delivery = createDelivery([worker], 'keypad');
    state.delivery = { ...delivery, isAutomatic: true, typedQuantity: fixedQuantity };
    startSaving(state);
  } else {
    state.delivery = { ...createDelivery([worker], 'scale'), isAutomatic: true };
  }
}

export function serveWorker(state: CaptureState, worker: IdentifiedWorker): void {
  if (state.session && isOutsideCrew(worker, state.session)) {
    askQuestion(state, { kind: 'otherContractor', worker });
  } else {
    acceptWorker(state, worker);
  }
}

export function serveQueue(state: CaptureState): void {
  while (!isBusy(state)) {
    const worker = state.queue.shift();
    if (!worker) return;
    serveWorker(state, worker);
  }
}

/** Handles `worker` being identified while another delivery or a question is in progress. */
export function deferWorker(state: CaptureState, worker: IdentifiedWorker): void {
  const isInDelivery = state.delivery?.workers.some(({ id }) => id === worker.id);
  if (isInDelivery && getEditableDelivery(state)) return;

  if (state.settings.mode === 'weigh' && state.delivery?.step !== 'team') {
    // By the time a queued worker was served, the scale could hold somebody else's load.
    refuseIdentification(state, { reason: 'scaleBusy', workerName: worker.fullName });
    return;
  }
  state.queue.push(worker);
  // A running save serves the queue by itself; anything else waits for the supervisor.
  if (!state.delivery?.isSaving) state.cue = { kind: 'confirmation' };
}

export function endDelivery(state: CaptureState): void {
  state.delivery = null;
  serveQueue(state);
}
