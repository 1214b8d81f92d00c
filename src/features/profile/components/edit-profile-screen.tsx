import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { DiscardChangesGuard, Screen, useToast } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import { useProfile, useProfileService } from '../hooks';
import type { ProfileFields } from '../profile-schema';
import { setSaveFailure, useProfileForm } from '../use-profile-form';
import { AccountSection } from './account-section';
import { AvatarEditor } from './avatar-editor';
import { ProfileFormFields } from './profile-form-fields';
import { ProfileFormFooter } from './profile-form-footer';

export function EditProfileScreen(): ReactElement {
  const { t } = useLocalization();
  const { showToast } = useToast();
  const profileService = useProfileService();
  const { displayName, username, dailyGoalMin } = useProfile();
  const form = useProfileForm({ displayName, username, dailyGoalMin });
  const { dirtyFields, isDirty, isSubmitSuccessful } = form.formState;

  useEffect(() => {
    if (isSubmitSuccessful) router.dismissTo('/');
  }, [isSubmitSuccessful]);

  async function saveProfile(fields: ProfileFields): Promise<void> {
    // An untouched field must not undo an edit that another device made while the form was open.
    const editedFields = Object.entries(fields).filter(
      ([name]) => dirtyFields[name as keyof ProfileFields],
    );
    const entry = await profileService.saveProfile(Object.fromEntries(editedFields));
    if (entry?.refusal) setSaveFailure(form, entry.refusal);
    else if (entry) showToast({ message: t('profile.savedOnDevice') });
    else showToast({ message: t('profile.saved'), tone: 'success' });
  }

  return (
    <Screen
      title={t('profile.edit')}
      hasBackButton
      footer={
        <ProfileFormFooter form={form} submitLabel={t('common.save')} onSubmit={saveProfile} />
      }
    >
      <AvatarEditor />
      <ProfileFormFields form={form} />
      <AccountSection />
      <DiscardChangesGuard hasChanges={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
}
