import type { Unsubscribe } from '../subscription';

/** Connectivity triggers a sync and never blocks one: a farm's LAN can lack internet access. */
export interface NetworkMonitor {
  isConnected(): Promise<boolean>;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
