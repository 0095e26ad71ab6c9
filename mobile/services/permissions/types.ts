/** `bluetooth` includes location on the Android versions that need it to scan. */
export type PermissionName = 'camera' | 'bluetooth';

/** A `requestable` permission can show the system prompt; a `denied` one needs Settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
