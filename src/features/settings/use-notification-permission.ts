import { useEffect, useState } from 'react';

import { useAdapters, type NotificationPermission } from '@/shared/adapters';

import { useSettingsService } from './hooks';

export interface NotificationPermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission(): void;
}

/** Reads the permission again on each foreground, since the system settings can change it. */
export function useNotificationPermission(): NotificationPermissionState {
  const { lifecycle, notifications } = useAdapters();
  const settingsService = useSettingsService();
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    void notifications.getPermission().then(setPermission);
    return lifecycle.subscribe((isForeground) => {
      if (isForeground) void notifications.getPermission().then(setPermission);
    });
  }, [lifecycle, notifications]);

  async function requestPermission(): Promise<void> {
    setPermission(await notifications.requestPermission());
    settingsService.notifyPermissionChange();
  }

  return { permission, requestPermission };
}
