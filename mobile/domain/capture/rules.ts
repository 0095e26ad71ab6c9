import Big from 'big.js';
import moment from 'moment';

import { parseQuantity, type ParsedQuantity } from '../quantity';
import type { SessionDetails, Task, Unit, Worker } from '../records';
import { canSplitQuantity } from './shares';
import type { CaptureState, IdentifiedWorker, Delivery, DeliveryError, Question } from './types';

export const MINIMUM_TEAM_SIZE = 2;

export interface PreviousEntry {
  workerName: string;
  capturedAt: string;
}

export function joinNames(workers: Pick<Worker, 'fullName'>[]): string {
  return workers.map(({ fullName }) => fullName).join(', ');
}

/** Returns the workers who have been identified and have no entry for it yet. */
export function listUnrecordedWorkers({
  delivery,
  question,
  queue,
}: CaptureState): IdentifiedWorker[] {
  const questionedWorkers = question?.kind === 'otherContractor' ? [question.worker] : [];
  return [...(delivery?.workers ?? []), ...questionedWorkers, ...queue];
}

export function isOutsideCrew(worker: Worker, session: SessionDetails): boolean {
  return !session.allCrews && worker.contractorId !== session.contractorFilter;
}

export function isAwaitingWeight(delivery: Delivery | null): delivery is Delivery {
  return delivery?.step === 'scale' && delivery.measurement === null;
}

/** Whether `delivery` needs the supervisor's input, and so replaces the waiting panel. */
export function isManual(delivery: Delivery | null): boolean {
  return delivery !== null && !delivery.isAutomatic;
}

export function getDeliveryQuantityText({ step, measurement, typedQuantity }: Delivery): string {
  return step === 'scale' ? (measurement?.quantity ?? '') : typedQuantity;
}

export function parseDeliveryQuantity(delivery: Delivery, unit: Unit): ParsedQuantity {
  return parseQuantity(getDeliveryQuantityText(delivery), unit.decimals);
}

export function findDeliveryError(delivery: Delivery, unit: Unit): DeliveryError | null {
  const result = parseDeliveryQuantity(delivery, unit);
  if ('error' in result) return result.error;
  return canSplitQuantity(result.quantity, delivery.workers.length) ? null : 'share_too_small';
}

export function findRangeQuestion(quantity: string, task: Task): Question | null {
  const isBelow = task.minimumQuantity !== null && new Big(quantity).lt(task.minimumQuantity);
  const isAbove = task.maximumQuantity !== null && new Big(quantity).gt(task.maximumQuantity);
  return isBelow || isAbove ? { kind: 'implausible', quantity } : null;
}

/** The window applies in both directions, because the clock can be turned back. */
export function findDuplicateQuestion(
  previousEntries: PreviousEntry[],
  task: Task,
  now: number,
): Question | null {
  for (const { workerName, capturedAt } of previousEntries) {
    const elapsedSeconds = Math.abs(moment(now).diff(capturedAt, 'seconds'));
    if (elapsedSeconds < task.duplicateWindowSeconds) {
      return { kind: 'duplicate', workerName, elapsedSeconds };
    }
  }
  return null;
}
