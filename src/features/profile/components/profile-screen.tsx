import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import type { ReactElement } from 'react';

import { useHistory } from '@/features/history';
import { SyncBanner } from '@/features/sync';
import { Row, RowGroup, Screen, SectionHeader } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { useScreenQuery } from '@/shared/query';

import { useProfileService } from '../hooks';
import { AccountSection } from './account-section';
import { ExportRow } from './export-row';
import { LanguageRow } from './language-row';
import { LifetimeSection } from './lifetime-section';
import { ProfileCard } from './profile-card';

export function ProfileScreen(): ReactElement {
  const { t } = useLocalization();
  const history = useHistory();
  const { refetch } = useScreenQuery(useProfileService().query.options);

  return (
    <Screen
      title={t('common.tabProfile')}
      banner={<SyncBanner />}
      onRefresh={() => Promise.all([refetch(), history.refreshScreens()])}
    >
      <ProfileCard />
      <LifetimeSection />
      <SectionHeader title={t('profile.preferences')} />
      <RowGroup>
        <Row
          title={t('profile.edit')}
          icon={UserRoundPen}
          tone="work"
          onPress={() => router.push('/edit-profile')}
        />
        <Row
          title={t('presets.title')}
          icon={SlidersHorizontal}
          tone="shortBreak"
          onPress={() => router.push('/presets')}
        />
        <Row
          title={t('settings.title')}
          icon={Settings}
          tone="streak"
          onPress={() => router.push('/settings')}
        />
        <LanguageRow />
      </RowGroup>
      <AccountSection>
        <ExportRow />
      </AccountSection>
    </Screen>
  );
}
