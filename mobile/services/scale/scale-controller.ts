import type { ScaleTarget } from '../../domain/scale/types';
import type {
  BluetoothCentral,
  BluetoothConnection,
  ConnectionListeners,
} from '../bluetooth/types';
import { startScaleReader, type ScaleReader, type ScaleReaderOptions } from './scale-reader';

const RETRY_INTERVAL_MILLISECONDS = 5000;
// Shorter than the interval, because a retry is skipped while an attempt is pending.
const CONNECTION_TIMEOUT_MILLISECONDS = 4500;

/** `retrying`: an attempt failed or the connection was lost. */
export type ScaleConnectionState = 'connecting' | 'connected' | 'retrying';

export interface ScaleControllerOptions extends Omit<ScaleReaderOptions, 'write'> {
  bluetooth: BluetoothCentral;
  onConnectionChange(state: ScaleConnectionState): void;
  onConnectionLost(): void;
}

/** Keeps one scale connected and read. Attempts to connect to a device never overlap. */
export class ScaleController {
  private target: ScaleTarget | null = null;
  private connection: BluetoothConnection | null = null;
  private reader: ScaleReader | null = null;
  private retryTimer?: ReturnType<typeof setInterval>;
  private readonly busyDeviceIds = new Set<string>();

  constructor(private readonly options: ScaleControllerOptions) {}

  /** Connects to `target`, or disconnects for null. A new protocol or unit keeps the connection. */
  setTarget(target: ScaleTarget | null): void {
    const previous = this.target;
    this.target = target;
    if (target?.id === previous?.id) {
      const hasNewSettings =
        target?.protocol !== previous?.protocol || target?.unit !== previous?.unit;
      if (this.reader && hasNewSettings) this.restartReader();
      return;
    }
    clearInterval(this.retryTimer);
    this.stopReader();
    if (previous) void this.disconnect(previous.id);
    this.options.onConnectionChange('connecting');
    if (target) {
      this.startRetryTimer();
      void this.connect();
    }
  }

  private async connect(): Promise<void> {
    const deviceId = this.target?.id;
    if (deviceId === undefined || this.busyDeviceIds.has(deviceId)) return;
    const isCurrent = () => this.target?.id === deviceId;
    const listeners: ConnectionListeners = {
      onData: (bytes) => isCurrent() && this.reader?.receive(bytes),
      onDisconnect: () => isCurrent() && this.handleConnectionLost(),
    };

    this.busyDeviceIds.add(deviceId);
    this.restartReader();
    try {
      const connection = await this.options.bluetooth.connect(
        deviceId,
        listeners,
        CONNECTION_TIMEOUT_MILLISECONDS,
      );
      if (isCurrent()) this.handleConnected(connection);
      else await connection.disconnect();
    } catch {
      if (!isCurrent()) return;
      this.stopReader();
      this.options.onConnectionChange('retrying');
    } finally {
      this.busyDeviceIds.delete(deviceId);
    }
  }

  private async disconnect(deviceId: string): Promise<void> {
    const { connection } = this;
    if (!connection) return;
    this.connection = null;
    this.busyDeviceIds.add(deviceId);
    await connection.disconnect();
    this.busyDeviceIds.delete(deviceId);
  }

  private handleConnected(connection: BluetoothConnection): void {
    clearInterval(this.retryTimer);
    this.connection = connection;
    if (!this.reader) this.restartReader();
    this.options.onConnectionChange('connected');
    if (connection.transport === 'weightService') this.options.onProtocolDetected('weightService');
  }

  private handleConnectionLost(): void {
    this.connection = null;
    this.options.onConnectionChange('retrying');
    this.stopReader();
    this.options.onConnectionLost();
    this.startRetryTimer();
  }

  private startRetryTimer(): void {
    this.retryTimer = setInterval(() => void this.connect(), RETRY_INTERVAL_MILLISECONDS);
  }

  private restartReader(): void {
    this.stopReader();
    this.reader =
      this.target &&
      startScaleReader(this.target, {
        ...this.options,
        // A failed poll needs no handling: the reading goes stale, or the connection is lost.
        write: (bytes) => void this.connection?.write(bytes).catch(() => {}),
      });
  }

  private stopReader(): void {
    this.reader?.stop();
    this.reader = null;
  }
}
