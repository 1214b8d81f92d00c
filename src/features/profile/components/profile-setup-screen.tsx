import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useAccountScope } from '@/shared/account';
import type { PickedImage } from '@/shared/adapters';
import { describeError, toApiFailure } from '@/shared/api';
import { Glow, Screen, Text, useToast } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing, useTheme } from '@/shared/theme';

import { useProfileService } from '../hooks';
import { DEFAULT_DAILY_GOAL_MIN, type ProfileFields } from '../profile-schema';
import { setSaveFailure, useProfileForm } from '../use-profile-form';
import { AccountSection } from './account-section';
import { AvatarField } from './avatar-field';
import { ProfileFormFields } from './profile-form-fields';
import { ProfileFormFooter } from './profile-form-footer';

const INITIAL_FIELDS = { displayName: '', username: '', dailyGoalMin: DEFAULT_DAILY_GOAL_MIN };

export function ProfileSetupScreen(): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { showToast } = useToast();
  const { userId } = useAccountScope();
  const profileService = useProfileService();
  const form = useProfileForm(INITIAL_FIELDS);
  const displayName = useWatch({ control: form.control, name: 'displayName' });
  const [image, setImage] = useState<PickedImage | null>(null);

  /** Home has replaced this screen by the time of the upload, so its failure is a toast. */
  function showUploadFailure(error: unknown): void {
    const message = t('profile.photoNotUploaded', { cause: describeError(error, t) });
    showToast({ message, tone: 'warning' });
  }

  async function createProfile(fields: ProfileFields): Promise<void> {
    try {
      await profileService.createProfile(fields);
      if (image) profileService.uploadAvatar(image).catch(showUploadFailure);
    } catch (error) {
      setSaveFailure(form, toApiFailure(error));
    }
  }

  return (
    <Screen
      background={<Glow color={colors.work} centerX={0.2} centerY={0.1} intensity={0.14} />}
      footer={
        <ProfileFormFooter
          form={form}
          submitLabel={t('common.continue')}
          onSubmit={createProfile}
        />
      }
    >
      <View style={styles.heading}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {t('profile.setupTitle')}
        </Text>
        <Text color="textSecondary">{t('profile.setupSubtitle')}</Text>
      </View>
      <AvatarField
        user={{ id: userId, displayName, avatarUrl: null }}
        previewUri={image?.uri}
        onPick={setImage}
        onRemove={() => setImage(null)}
      />
      <ProfileFormFields form={form} />
      <AccountSection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
