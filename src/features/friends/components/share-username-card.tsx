import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { useProfile } from '@/features/profile';
import { useAdapters } from '@/shared/adapters';
import { Button, Row, RowGroup, SectionHeader, useToast } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

export function ShareUsernameCard(): ReactElement {
  const { t } = useLocalization();
  const { sharing } = useAdapters();
  const { showToast } = useToast();
  const profile = useProfile();

  function shareUsername(): void {
    sharing
      .shareText(t('friends.shareText', { username: profile.username }))
      .catch(() => showToast({ message: t('friends.shareFailure'), tone: 'error' }));
  }

  return (
    <>
      <SectionHeader title={t('friends.ownUsername')} />
      <RowGroup>
        <Row
          title={`@${profile.username}`}
          trailing={
            <Button
              label={t('friends.share')}
              accessibilityLabel={t('friends.shareLabel')}
              icon={Share}
              variant="secondary"
              size="small"
              onPress={shareUsername}
            />
          }
        />
      </RowGroup>
    </>
  );
}
