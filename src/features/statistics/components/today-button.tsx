import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { Button, IconButton } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { useIsLargeText } from '@/shared/use-is-large-text';

/** The header action that returns from a past date. With large text, an icon leaves the title room. */
export function TodayButton({ onPress }: { onPress(): void }): ReactElement {
  const label = useLocalization().t('statistics.today');
  if (useIsLargeText()) return <IconButton icon={CalendarClock} label={label} onPress={onPress} />;
  return <Button label={label} variant="secondary" size="medium" onPress={onPress} />;
}
