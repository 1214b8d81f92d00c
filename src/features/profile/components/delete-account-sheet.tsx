import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useAuth } from '@/features/auth';
import { useAccountScope } from '@/shared/account';
import { describeError } from '@/shared/api';
import { Banner, ConfirmSheet } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

interface DeleteAccountSheetProps {
  isOpen: boolean;
  onClose(): void;
}

export function DeleteAccountSheet({ isOpen, onClose }: DeleteAccountSheetProps): ReactElement {
  const { t } = useLocalization();
  const auth = useAuth();
  const scope = useAccountScope();
  const deletion = useMutation({ mutationFn: () => auth.deleteAccount(scope) });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('profile.deleteAccountTitle')}
      message={t('profile.deleteAccountMessage')}
      confirmLabel={t('profile.deleteAccountConfirm')}
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
      onClosed={deletion.reset}
    >
      {deletion.error && <Banner tone="error" text={describeError(deletion.error, t)} />}
    </ConfirmSheet>
  );
}
