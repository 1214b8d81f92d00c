import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { EmptyState } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import { openAddFriend } from '../navigation';

export function NoFriendsState(): ReactElement {
  const { t } = useLocalization();
  return (
    <EmptyState
      illustration="friends"
      title={t('friends.emptyTitle')}
      text={t('friends.emptyText')}
      action={{ label: t('friends.addFriend'), icon: UserPlus, onPress: openAddFriend }}
    />
  );
}
