import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Banner } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import type { DayDetail } from '../hooks';

/** Says why some of a day's sessions are missing. It is empty while they load and once they have. */
export function DayDetailNotice({ detail }: { detail: DayDetail }): ReactElement | null {
  const { t } = useLocalization();
  if (detail.status === 'offline') {
    return <Banner tone="info" icon={CloudOff} text={t('statistics.detailOffline')} />;
  }
  if (detail.status === 'failed') {
    const action = { label: t('common.retry'), onPress: detail.retry };
    return <Banner tone="error" text={t('statistics.detailFailed')} action={action} />;
  }
  return null;
}
