import type { Unsubscribe } from '../subscription';

export type NfcAvailability = 'available' | 'disabled' | 'unsupported';

/** Reads wristband UIDs as upper-case hex, identical on both platforms. */
export interface NfcReader {
  /** Android reads continuously; iOS reads one tag per system sheet. */
  mode: 'continuous' | 'onDemand';
  getAvailability(): Promise<NfcAvailability>;
  /** Calls `listener` when NFC is switched on or off. */
  subscribeToAvailability(listener: () => void): Unsubscribe;
  /** In `continuous` mode, calls `listener` for each tap. The latest subscriber receives it. */
  subscribe(listener: (uid: string) => void): Unsubscribe;
  /** In `onDemand` mode, shows `prompt` and resolves with a UID, or null on cancel or timeout. */
  readUid(prompt: string): Promise<string | null>;
}
