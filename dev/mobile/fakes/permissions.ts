import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '@yieldband/mobile/services/permissions/types';

export interface FakePermissions extends Permissions {
  /** The app sees a change when it next returns to the foreground. */
  statuses: Record<PermissionName, PermissionStatus>;
  /** The user's answer to the system prompt. */
  promptResult: PermissionStatus;
  openSettingsCount: number;
}

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    statuses: { camera: 'granted', bluetooth: 'granted' },
    promptResult: 'granted',
    openSettingsCount: 0,
    getStatus: async (name) => permissions.statuses[name],
    async request(name) {
      if (permissions.statuses[name] === 'requestable') {
        permissions.statuses[name] = permissions.promptResult;
      }
      return permissions.statuses[name];
    },
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}
