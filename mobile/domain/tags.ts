export type TagKind = 'nfc' | 'qr';

/** Android reports ISO 15693 UIDs least significant byte first; iOS reports them as printed. */
export function reverseUidBytes(uid: string): string {
  return (uid.match(/../g) ?? []).reverse().join('');
}

/** A 4-byte UID that starts with 08 is generated anew for each tap, as by phones and bank cards. */
export function isRandomUid(uid: string): boolean {
  return /^08[0-9A-F]{6}$/.test(uid);
}

/**
 * Returns a predicate that accepts a value only when it has not been seen in the last
 * `absenceMs` milliseconds. Every sighting restarts that interval.
 */
export function createRepeatFilter(absenceMs: number): (value: string, time: number) => boolean {
  const lastSeenTimes = new Map<string, number>();
  return (value, time) => {
    for (const [seenValue, seenTime] of lastSeenTimes) {
      if (Math.abs(time - seenTime) >= absenceMs) lastSeenTimes.delete(seenValue);
    }
    const isNew = !lastSeenTimes.has(value);
    lastSeenTimes.set(value, time);
    return isNew;
  };
}
