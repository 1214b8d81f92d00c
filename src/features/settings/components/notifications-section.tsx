import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';

import { useAdapters, type TimeOfDay } from '@/shared/adapters';
import { Row, RowGroup, SectionHeader } from '@/shared/components';
import { padTwoDigits, useLocalization } from '@/shared/i18n';

import { useSettings, useSettingsService } from '../hooks';
import { useNotificationPermission } from '../use-notification-permission';
import { PermissionBanner } from './permission-banner';
import { ToggleRow } from './toggle-row';

export function NotificationsSection(): ReactElement {
  const { t } = useLocalization();
  const { TimePicker } = useAdapters();
  const settingsService = useSettingsService();
  const { hasReminder, reminderTime } = useSettings();
  const { permission, requestPermission } = useNotificationPermission();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const time = `${padTwoDigits(reminderTime.hour)}:${padTwoDigits(reminderTime.minute)}`;
  const onEnable = permission === 'undetermined' ? requestPermission : undefined;

  function setReminderTime(value: TimeOfDay): void {
    settingsService.update({ reminderTime: value });
    setIsPickerOpen(false);
  }

  return (
    <>
      <PermissionBanner permission={permission} requestPermission={requestPermission} />
      <SectionHeader title={t('settings.notifications')} />
      <RowGroup>
        <ToggleRow
          name="hasBreakAlerts"
          title={t('settings.breakAlerts')}
          icon={Coffee}
          tone="shortBreak"
          onEnable={onEnable}
        />
        <ToggleRow
          name="hasReminder"
          title={t('settings.reminder')}
          subtitle={t('settings.reminderSchedule', { time })}
          icon={AlarmClock}
          tone="work"
          onEnable={onEnable}
        />
        {hasReminder && (
          <Row
            title={t('settings.reminderTime')}
            value={time}
            icon={Clock}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        <ToggleRow
          name="hasGoalNearAlert"
          title={t('settings.goalNear')}
          subtitle={t('settings.goalNearHint')}
          icon={Target}
          tone="streak"
          onEnable={onEnable}
        />
        <ToggleRow
          name="hasMotivationalMessages"
          title={t('settings.motivation')}
          icon={Sparkles}
          tone="longBreak"
          onEnable={onEnable}
        />
      </RowGroup>
      <TimePicker
        isOpen={isPickerOpen}
        title={t('settings.reminderTime')}
        confirmLabel={t('common.done')}
        value={reminderTime}
        onConfirm={setReminderTime}
        onCancel={() => setIsPickerOpen(false)}
      />
    </>
  );
}
