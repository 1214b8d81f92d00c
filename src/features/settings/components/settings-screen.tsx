import Repeat from 'lucide-react-native/icons/repeat';
import Sun from 'lucide-react-native/icons/sun';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import { RowGroup, Screen, SectionHeader, SegmentedControl } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import { useSettings, useSettingsService } from '../hooks';
import { NotificationsSection } from './notifications-section';
import { ToggleRow } from './toggle-row';

export function SettingsScreen(): ReactElement {
  const { t } = useLocalization();
  const settingsService = useSettingsService();
  const { theme } = useSettings();

  return (
    <Screen title={t('settings.title')} hasBackButton>
      <NotificationsSection />
      <SectionHeader title={t('settings.timer')} />
      <RowGroup>
        <ToggleRow name="hasSound" title={t('settings.sound')} icon={Volume} tone="longBreak" />
        <ToggleRow
          name="hasVibration"
          title={t('settings.vibration')}
          icon={Vibrate}
          tone="shortBreak"
        />
        <ToggleRow
          name="shouldKeepScreenOn"
          title={t('settings.keepScreenOn')}
          icon={Sun}
          tone="streak"
        />
        <ToggleRow
          name="shouldAutoStart"
          title={t('settings.autoStart')}
          subtitle={t('settings.autoStartHint')}
          icon={Repeat}
          tone="work"
        />
      </RowGroup>
      <SectionHeader title={t('settings.appearance')} />
      <SegmentedControl
        label={t('settings.appearance')}
        options={[
          { value: 'system', label: t('settings.themeSystem') },
          { value: 'light', label: t('settings.themeLight') },
          { value: 'dark', label: t('settings.themeDark') },
        ]}
        value={theme}
        onChange={(value) => settingsService.update({ theme: value })}
      />
    </Screen>
  );
}
