import { useEffect, useState } from 'react';

import type { PermissionName, PermissionStatus } from '../../services/permissions/types';
import { useServices } from '../common/useServices';

interface Permission {
  /** Null until the first check completes. */
  status: PermissionStatus | null;
  request(): Promise<void>;
}

/** Checks again whenever the app returns to the foreground, as it does from Settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions, system } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const checkStatus = () => void permissions.getStatus(name).then(setStatus);
    checkStatus();
    return system.subscribeToForeground(checkStatus);
  }, [name, permissions, system]);

  return { status, request: async () => setStatus(await permissions.request(name)) };
}
