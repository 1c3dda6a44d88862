import { useCallback, useEffect, useState } from 'react';
import type { PermissionName, PermissionStatus } from '@/services/permissions';
import { useServices } from '@/services/services';

interface Permission {
  /** null until the first check has answered. */
  status: PermissionStatus | null;
  /** Shows the system's prompt, if it still may. */
  requestPermission(): Promise<PermissionStatus>;
}

/** Checks without a prompt, and again whenever the user returns to the app, as from the system settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions, connectivity } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    async function checkStatus(): Promise<void> {
      const checkedStatus = await permissions.checkPermission(name);
      // Android's check says `denied` for a permission that a request has shown to be blocked.
      setStatus((previous) => (previous === 'blocked' && checkedStatus === 'denied' ? previous : checkedStatus));
    }
    void checkStatus();
    return connectivity.subscribeToForeground((isForeground) => {
      if (isForeground) void checkStatus();
    });
  }, [name, permissions, connectivity]);

  const requestPermission = useCallback(async () => {
    const requestedStatus = await permissions.requestPermission(name);
    setStatus(requestedStatus);
    return requestedStatus;
  }, [name, permissions]);

  return { status, requestPermission };
}
