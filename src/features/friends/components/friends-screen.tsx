import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';

import { LeaderboardTab } from '@/features/leaderboard';
import { SyncBanner } from '@/features/sync';
import { IconButton, Screen, UnderlineTabs } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import { openAddFriend } from '../navigation';
import { FriendsTab } from './friends-tab';
import { NoFriendsState } from './no-friends-state';

const TABS = ['friends', 'leaderboard'] as const;

type Tab = (typeof TABS)[number];

export function FriendsScreen(): ReactElement {
  const { t } = useLocalization();
  const [tab, setTab] = useState<Tab>('friends');
  const options = TABS.map((value) => ({ value, label: t(`${value}.title`) }));

  return (
    <Screen
      title={t('friends.title')}
      layout="list"
      action={<IconButton icon={UserPlus} label={t('friends.addFriend')} onPress={openAddFriend} />}
      banner={
        <>
          <UnderlineTabs<Tab> options={options} value={tab} onChange={setTab} />
          <SyncBanner />
        </>
      }
    >
      {tab === 'friends' ? (
        <FriendsTab />
      ) : (
        <LeaderboardTab noFriendsState={<NoFriendsState />} onAddFriend={openAddFriend} />
      )}
    </Screen>
  );
}
