import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { StatTile } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import type { PeriodSummary } from '../summary';

export function AverageTile({ summary }: { summary: PeriodSummary }): ReactElement {
  const { t, formatDuration } = useLocalization();
  return (
    <StatTile
      icon={Timer}
      tone="work"
      label={t('statistics.averagePerDay')}
      value={formatDuration(summary.averagePerDaySec)}
    />
  );
}
