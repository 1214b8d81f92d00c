import type { ReactElement } from 'react';

import { useHistory } from '@/features/history';
import type { Session } from '@/shared/api';
import { ConfirmSheet, useToast } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import { createSessionLabels } from '../session-labels';

interface DeleteSessionSheetProps {
  session: Session;
  isOpen: boolean;
  onClose(): void;
}

export function DeleteSessionSheet({
  session,
  isOpen,
  onClose,
}: DeleteSessionSheetProps): ReactElement {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const history = useHistory();
  const { showToast } = useToast();

  function deleteSession(): void {
    history.deleteSession(session);
    onClose();
    showToast({ message: t('calendar.deleted'), tone: 'success' });
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('calendar.deleteTitle')}
      message={t('calendar.deleteMessage', {
        ...createSessionLabels(session, localization),
        date: formatDate(session.localDate, 'full'),
      })}
      confirmLabel={t('common.delete')}
      onConfirm={deleteSession}
      onCancel={onClose}
    />
  );
}
