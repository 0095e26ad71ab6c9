import type { ConnectionListeners } from '@yieldband/mobile/services/bluetooth/types';

const FRAME_INTERVAL_MILLISECONDS = 200;
// Shorter than a frame, so the app has to reassemble every frame.
const NOTIFICATION_BYTE_COUNT = 12;

/** An indicator that streams frames in kilograms. Assign a property to change the stream. */
export class FakeScale {
  load = '0.00';
  isStable = true;
  isOverloaded = false;
  isNet = false;
  /** Sends MT-SICS frames instead of `ST,GS` frames. */
  isMtSics = false;
  /** When false, the scale sends only on `sendFrame` and `sendText`. */
  isStreaming = true;
  isPoweredOn = true;
  private listeners: ConnectionListeners | null = null;
  private streamTimer?: ReturnType<typeof setInterval>;

  constructor(
    readonly id: string,
    readonly name: string,
    readonly rssi: number,
  ) {}

  get isConnected(): boolean {
    return this.listeners !== null;
  }

  sendFrame(): void {
    this.sendText(`${this.isMtSics ? this.formatMtSicsFrame() : this.formatStatusFrame()}\r\n`);
  }

  sendText(text: string): void {
    const bytes = Uint8Array.from(text, (character) => character.charCodeAt(0));
    for (let start = 0; start < bytes.length; start += NOTIFICATION_BYTE_COUNT) {
      this.listeners?.onData(bytes.slice(start, start + NOTIFICATION_BYTE_COUNT));
    }
  }

  /** Switching off drops the connection and refuses new ones. */
  setPoweredOn(isPoweredOn: boolean): void {
    this.isPoweredOn = isPoweredOn;
    if (!isPoweredOn) this.dropConnection();
  }

  dropConnection(): void {
    const listeners = this.listeners;
    this.closeConnection();
    listeners?.onDisconnect();
  }

  openConnection(listeners: ConnectionListeners): void {
    this.listeners = listeners;
    // A subscription starts in the middle of a frame.
    this.sendText('0.50,kg\r\n');
    this.streamTimer = setInterval(
      () => this.isStreaming && this.sendFrame(),
      FRAME_INTERVAL_MILLISECONDS,
    );
  }

  closeConnection(): void {
    clearInterval(this.streamTimer);
    this.listeners = null;
  }

  private formatStatusFrame(): string {
    const stability = this.isStable ? 'ST' : 'US';
    const status = this.isOverloaded ? 'OL' : stability;
    return `${status},${this.isNet ? 'NT' : 'GS'},${this.load.padStart(8)},kg`;
  }

  private formatMtSicsFrame(): string {
    if (this.isOverloaded) return 'S +';
    return `S ${this.isStable ? 'S' : 'D'} ${this.load.padStart(10)} kg`;
  }
}
