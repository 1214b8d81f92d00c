import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import type { PickedImage } from '@/shared/adapters';
import { describeError } from '@/shared/api';
import { Banner, ConfirmSheet } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import { useProfile, useProfileService } from '../hooks';
import { AvatarField } from './avatar-field';

/** Uploads or removes the avatar of an existing profile at once, without the form's Save. */
export function AvatarEditor(): ReactElement {
  const { t } = useLocalization();
  const profile = useProfile();
  const profileService = useProfileService();
  const [progress, setProgress] = useState(0);
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);

  const upload = useMutation({
    mutationFn: (image: PickedImage) => profileService.uploadAvatar(image, setProgress),
    onSettled: () => setProgress(0),
  });
  const removal = useMutation({
    mutationFn: () => profileService.deleteAvatar(),
    onMutate: upload.reset,
    onSuccess: () => setIsRemovalOpen(false),
  });

  function describeAvatarError(error: Error): string {
    return t('profile.photoNotChanged', { cause: describeError(error, t) });
  }

  return (
    <>
      <AvatarField
        user={profile}
        previewUri={upload.isPending ? upload.variables.uri : undefined}
        uploadProgress={upload.isPending ? progress : undefined}
        error={upload.error ? describeAvatarError(upload.error) : undefined}
        onPick={upload.mutate}
        onRemove={() => setIsRemovalOpen(true)}
      />
      <ConfirmSheet
        isOpen={isRemovalOpen}
        title={t('profile.removePhotoTitle')}
        message={t('profile.removePhotoMessage')}
        confirmLabel={t('common.remove')}
        isLoading={removal.isPending}
        onConfirm={() => removal.mutate()}
        onCancel={() => setIsRemovalOpen(false)}
        onClosed={removal.reset}
      >
        {removal.error && <Banner tone="error" text={describeAvatarError(removal.error)} />}
      </ConfirmSheet>
    </>
  );
}
