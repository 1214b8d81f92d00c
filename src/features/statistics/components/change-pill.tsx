import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import { Pill } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import { MISSING_VALUE } from '../labels';

export function ChangePill({ changePercent }: { changePercent: number | null }): ReactElement {
  const { t, formatPercentChange } = useLocalization();
  if (changePercent === null) {
    return (
      <Pill tone="neutral" label={MISSING_VALUE} accessibilityLabel={t('statistics.noChange')} />
    );
  }

  const label = formatPercentChange(changePercent);
  const labels = { label, accessibilityLabel: t('statistics.change', { percent: label }) };
  if (changePercent > 0) return <Pill tone="success" icon={TrendingUp} {...labels} />;
  if (changePercent < 0) return <Pill tone="warning" icon={TrendingDown} {...labels} />;
  return <Pill tone="neutral" {...labels} />;
}
