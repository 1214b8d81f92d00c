import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Row, Toggle } from '@/shared/components';
import type { Tone } from '@/shared/theme';

import { useSettings, useSettingsService } from '../hooks';
import type { Settings } from '../settings-service';

type BooleanSettingName = {
  [Name in keyof Settings]: Settings[Name] extends boolean ? Name : never;
}[keyof Settings];

interface ToggleRowProps {
  name: BooleanSettingName;
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  tone: Tone;
  onEnable?(): void;
}

export function ToggleRow({ name, onEnable, ...rowProps }: ToggleRowProps): ReactElement {
  const settingsService = useSettingsService();
  const value = useSettings()[name];

  function updateSetting(isEnabled: boolean): void {
    settingsService.update({ [name]: isEnabled });
    if (isEnabled) onEnable?.();
  }

  return (
    <Row
      {...rowProps}
      trailing={<Toggle label={rowProps.title} value={value} onChange={updateSetting} />}
    />
  );
}
