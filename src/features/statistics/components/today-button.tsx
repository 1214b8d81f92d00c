import type { ReactElement } from 'react';

import { Button } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

/** The header action that returns from a past date. */
export function TodayButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useLocalization();
  return (
    <Button label={t('statistics.today')} variant="secondary" size="medium" onPress={onPress} />
  );
}
