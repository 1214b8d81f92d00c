import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { useAuth } from '@/features/auth';
import { isInPhase, useTimer, useTimerState } from '@/features/timer';
import { useAccountScope } from '@/shared/account';
import { Banner, ConfirmSheet } from '@/shared/components';
import { useLocalization, type Translate } from '@/shared/i18n';
import type { Command } from '@/shared/outbox';

import { countSessionUploads, uploadPending } from '../upload-pending';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose(): void;
}

function describePending(commands: Command[], t: Translate): string {
  const isOnlySessions = countSessionUploads(commands) === commands.length;
  const count = commands.length;
  return t(isOnlySessions ? 'profile.pendingSessions' : 'profile.pendingChanges', { count });
}

/** Stops the timer and uploads before signing out. It asks again if anything is still pending. */
export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps): ReactElement {
  const { t } = useLocalization();
  const auth = useAuth();
  const scope = useAccountScope();
  const timer = useTimer();
  const isTimerActive = isInPhase(useTimerState());

  const attempt = useMutation({
    async mutationFn() {
      timer.dispatch({ type: 'stop' });
      const commands = await uploadPending(scope.outbox);
      if (commands.length === 0) auth.signOut(scope);
      return commands;
    },
  });
  const sheetProps = { isOpen, icon: LogOut, onCancel: onClose, onClosed: attempt.reset };

  if (attempt.data?.length) {
    return (
      <ConfirmSheet
        {...sheetProps}
        title={t('profile.signOutPendingTitle')}
        message={t('profile.signOutPendingMessage')}
        confirmLabel={t('profile.signOutAnyway')}
        cancelLabel={t('profile.staySignedIn')}
        onConfirm={() => auth.signOut(scope)}
      >
        <Banner tone="warning" text={describePending(attempt.data, t)} />
      </ConfirmSheet>
    );
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('profile.signOutTitle')}
      message={t('profile.signOutMessage')}
      confirmLabel={t('profile.signOut')}
      isLoading={attempt.isPending}
      onConfirm={() => attempt.mutate()}
    >
      {isTimerActive && <Banner tone="info" text={t('profile.signOutStopsTimer')} />}
    </ConfirmSheet>
  );
}
