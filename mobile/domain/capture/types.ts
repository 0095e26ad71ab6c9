/** The state of the Capture screen. Quantities are decimal strings in the task's unit. */

import type { SaveErrorCode } from '../errors';
import type { QuantityError } from '../quantity';
import type { CaptureMode, SessionDetails, Tag, WorkerDetails } from '../records';
import type { Measurement } from '../scale/weighing';

/** What the supervisor can change during the session. */
export interface CaptureSettings {
  mode: CaptureMode;
  fixedQuantity: string;
  containerCount: number;
}

export interface IdentifiedWorker extends WorkerDetails {
  /** Null when the worker was picked from the list. */
  tag: Tag | null;
}

export type Question =
  | { kind: 'otherContractor'; worker: IdentifiedWorker }
  | { kind: 'duplicate'; workerName: string; elapsedSeconds: number }
  | { kind: 'implausible'; quantity: string };

export type DeliveryError = QuantityError | 'share_too_small' | 'not_saved';

/** One quantity that is not saved yet, for one worker or for the team of a shared bin. */
export interface Delivery {
  workers: IdentifiedWorker[];
  step: 'team' | 'keypad' | 'scale';
  /** Saves as soon as its quantity is known, without a tap on Save. */
  isAutomatic: boolean;
  /** Digits with at most one `.`. */
  typedQuantity: string;
  measurement: Measurement | null;
  hasWeighingTimedOut: boolean;
  acceptedQuestions: Question['kind'][];
  error: DeliveryError | null;
  isSaving: boolean;
}

export type Refusal =
  | { reason: 'unknownTag'; tag: Tag }
  | { reason: 'lookupFailed' }
  | {
      reason: 'inactiveWorker' | 'loadNotRemoved' | 'scaleBusy' | 'sessionChanged';
      workerName: string;
    };

export interface SavedDelivery {
  entryIds: string[];
  /** The load on the scale that was saved, if any. */
  loadId: number | null;
  workers: IdentifiedWorker[];
}

export interface CaptureState {
  session: SessionDetails | null;
  settings: CaptureSettings;
  delivery: Delivery | null;
  question: Question | null;
  /** Workers identified while a delivery or a question was in progress, oldest first. */
  queue: IdentifiedWorker[];
  refusal: Refusal | null;
  /** Why the latest failed save failed. A new object is a new failure. */
  saveError: { code: SaveErrorCode } | null;
  lastSaved: SavedDelivery | null;
  lastTeam: IdentifiedWorker[];
  /** Set during a worker check, when an identification shows a worker's day and records nothing. */
  workerCheck: { worker: IdentifiedWorker | null } | null;
  /** Set while the form for a new worker is open. It takes the first unknown tag that is read. */
  newWorker: { tag: Tag | null } | null;
  /** The latest sound and vibration. A new object is a new cue, even of the same kind. */
  cue: { kind: 'identified' | 'saved' | 'confirmation' | 'refused' } | null;
}
