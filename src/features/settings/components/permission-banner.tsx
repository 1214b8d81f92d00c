import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { useAdapters } from '@/shared/adapters';
import { Banner } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import type { NotificationPermissionState } from '../use-notification-permission';

export function PermissionBanner({
  permission,
  requestPermission,
}: NotificationPermissionState): ReactElement | null {
  const { t } = useLocalization();
  const { notifications } = useAdapters();

  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        text={t('settings.notificationsOff')}
        action={{
          label: t('settings.openSettings'),
          onPress: () => void notifications.openSystemSettings(),
        }}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Banner
        tone="info"
        icon={Bell}
        text={t('settings.notificationsUndetermined')}
        action={{ label: t('settings.turnOn'), onPress: requestPermission }}
      />
    );
  }
  return null;
}
