import type { Unsubscribe } from '../subscription';

export interface System {
  appVersion: string;
  /** The wall clock, in milliseconds since the epoch. It can jump in either direction. */
  getTime(): number;
  createUuid(): string;
  /** BCP 47 language tags, most preferred first. */
  getPreferredLanguages(): string[];
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
}
