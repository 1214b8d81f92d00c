import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Row, RowGroup, SectionHeader } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import { DeleteAccountSheet } from './delete-account-sheet';
import { SignOutSheet } from './sign-out-sheet';

/** Sign out and Delete account, under the rows in `children`. */
export function AccountSection({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useLocalization();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);

  return (
    <>
      <SectionHeader title={t('profile.account')} />
      <RowGroup>
        {children}
        <Row title={t('profile.signOut')} icon={LogOut} onPress={() => setOpenSheet('signOut')} />
        <Row
          title={t('profile.deleteAccount')}
          icon={Trash}
          isDestructive
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </RowGroup>
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={() => setOpenSheet(null)} />
      <DeleteAccountSheet
        isOpen={openSheet === 'deleteAccount'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
