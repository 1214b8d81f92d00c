import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Timer from 'lucide-react-native/icons/timer';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { TabBar } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

const TABS = [
  { name: 'index', titleKey: 'common.tabHome', Icon: Timer },
  { name: 'stats', titleKey: 'common.tabStats', Icon: ChartColumn },
  { name: 'calendar', titleKey: 'common.tabCalendar', Icon: CalendarDays },
  { name: 'friends', titleKey: 'common.tabFriends', Icon: Users },
  { name: 'profile', titleKey: 'common.tabProfile', Icon: UserRound },
] as const;

export function TabsLayout(): ReactElement {
  const { t } = useLocalization();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, titleKey, Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(titleKey),
            tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
          }}
        />
      ))}
    </Tabs>
  );
}
