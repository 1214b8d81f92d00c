import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import { useAlertResponses, useAlertService } from '../hooks';

/** Explains the notification permission at the first Start, and handles taps on alerts. */
export function AlertPrompts(): ReactElement {
  const { t } = useLocalization();
  const alertService = useAlertService();
  const { isPromptOpen } = useStore(alertService.store);
  useAlertResponses();

  return (
    <ConfirmSheet
      isOpen={isPromptOpen}
      title={t('alerts.permissionTitle')}
      message={t('alerts.permissionText')}
      confirmLabel={t('alerts.permissionAccept')}
      cancelLabel={t('alerts.permissionDecline')}
      icon={BellRing}
      tone="work"
      onConfirm={() => void alertService.acceptPrompt()}
      onCancel={() => alertService.dismissPrompt()}
    />
  );
}
