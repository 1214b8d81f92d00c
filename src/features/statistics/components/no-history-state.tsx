import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { EmptyState, type IllustrationName } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

interface NoHistoryStateProps {
  illustration: IllustrationName;
  text: string;
}

export function NoHistoryState({ illustration, text }: NoHistoryStateProps): ReactElement {
  const { t } = useLocalization();
  return (
    <EmptyState
      illustration={illustration}
      title={t('statistics.emptyTitle')}
      text={text}
      action={{
        label: t('statistics.startFocusing'),
        icon: Timer,
        onPress: () => router.navigate('/'),
      }}
    />
  );
}
