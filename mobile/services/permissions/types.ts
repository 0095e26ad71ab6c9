/** `bluetooth` includes location on the Android versions that need it to scan. */
export type PermissionName = 'camera' | 'bluetooth';

/** `requestable`: the system prompt has not been shown. `denied`: the app leads to Settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
