import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { IconButton } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import { useNotices } from '../hooks';

export function NoticeBell(): ReactElement {
  const { t } = useLocalization();
  const count = useNotices().list?.unreadCount ?? 0;
  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t('notices.bellLabel', { count }) : t('notices.title')}
      badgeCount={count}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
