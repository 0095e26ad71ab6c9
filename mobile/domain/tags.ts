import type { Tag, Worker } from './records';

// The server's limit.
const MAXIMUM_VALUE_LENGTH = 512;

/** Android reports ISO 15693 UIDs least significant byte first; iOS reports them as printed. */
export function reverseUidBytes(uid: string): string {
  return (uid.match(/../g) ?? []).reverse().join('');
}

// A 4-byte UID that starts with 08 is generated anew for each tap, as by phones and bank cards.
const RANDOM_UID = /^08[0-9A-F]{6}$/;

/** Returns why `tag` cannot be linked to a worker, or null if it can. */
export function getLinkRefusal({ kind, value }: Tag): 'randomUid' | 'invalidCard' | null {
  if (kind === 'nfc') return RANDOM_UID.test(value) ? 'randomUid' : null;
  return value === '' || value.length > MAXIMUM_VALUE_LENGTH ? 'invalidCard' : null;
}

/**
 * Returns who to link after `current`: the next of `workers` in the same crew, since a crew queues
 * together, or else the next in any crew. `workers` is sorted, and the search wraps around.
 */
export function getNextWorker<Item extends Pick<Worker, 'id' | 'contractorId'>>(
  workers: Item[],
  current: Item,
): Item | null {
  const index = workers.findIndex(({ id }) => id === current.id);
  const others = [...workers.slice(index + 1), ...workers.slice(0, Math.max(index, 0))];
  return (
    others.find(({ contractorId }) => contractorId === current.contractorId) ?? others[0] ?? null
  );
}

/**
 * Returns a predicate that accepts a value only when it has not been seen in the last
 * `absenceMilliseconds`. Every sighting restarts that interval.
 */
export function createRepeatFilter(
  absenceMilliseconds: number,
): (value: string, time: number) => boolean {
  const lastSeenTimes = new Map<string, number>();
  return (value, time) => {
    for (const [seenValue, seenTime] of lastSeenTimes) {
      if (Math.abs(time - seenTime) >= absenceMilliseconds) lastSeenTimes.delete(seenValue);
    }
    const isNew = !lastSeenTimes.has(value);
    lastSeenTimes.set(value, time);
    return isNew;
  };
}
