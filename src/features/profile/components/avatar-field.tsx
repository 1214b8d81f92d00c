import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAdapters, type PickedImage } from '@/shared/adapters';
import type { PublicUser } from '@/shared/api';
import {
  Avatar,
  Button,
  Card,
  FieldError,
  IconButton,
  ProgressBar,
  Text,
} from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { createThemedStyles, useTheme } from '@/shared/theme';

const AVATAR_SIZE = 64;

interface AvatarFieldProps {
  user: Omit<PublicUser, 'username'>;
  /** A picked image that is not on the server yet. It covers the stored one. */
  previewUri?: string;
  /** From 0 to 1. While it is set, a progress bar replaces the buttons. */
  uploadProgress?: number;
  error?: string;
  onPick(image: PickedImage): void;
  onRemove(): void;
}

export function AvatarField({
  user,
  previewUri,
  uploadProgress,
  error,
  onPick,
  onRemove,
}: AvatarFieldProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const styles = useStyles();
  const { imagePicker } = useAdapters();
  const picking = useMutation({
    mutationFn: () => imagePicker.pickAvatar(),
    onSuccess(image) {
      if (image) onPick(image);
    },
  });
  const hasImage = previewUri !== undefined || user.avatarUrl !== null;
  const errorMessage = picking.isError ? t('profile.photoUnreadable') : error;

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <View style={styles.circle}>
          {user.displayName.trim() || user.avatarUrl ? (
            <Avatar user={user} size={AVATAR_SIZE} />
          ) : (
            <UserRound size={AVATAR_SIZE / 2} color={colors.work} />
          )}
          {previewUri !== undefined && (
            <Image testID="avatar-preview" source={{ uri: previewUri }} style={styles.preview} />
          )}
        </View>
        {uploadProgress === undefined ? (
          <View style={styles.actions}>
            <Button
              label={t(hasImage ? 'profile.change' : 'profile.addPhoto')}
              accessibilityLabel={hasImage ? t('profile.changePhoto') : undefined}
              icon={Camera}
              variant="secondary"
              size="small"
              isLoading={picking.isPending}
              onPress={() => picking.mutate()}
              style={styles.pickButton}
            />
            {hasImage && (
              <IconButton
                icon={Trash}
                label={t('profile.removePhoto')}
                variant="field"
                onPress={() => {
                  picking.reset();
                  onRemove();
                }}
              />
            )}
          </View>
        ) : (
          <View style={styles.progress}>
            <Text aria-hidden variant="captionStrong" color="textSecondary">
              {t('profile.uploadingPhoto')}
            </Text>
            <ProgressBar progress={uploadProgress} label={t('profile.uploadingPhoto')} />
          </View>
        )}
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: { gap: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  circle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.capsule,
    backgroundColor: colors.workTint,
  },
  preview: { position: 'absolute', width: AVATAR_SIZE, height: AVATAR_SIZE },
  actions: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pickButton: { flex: 1 },
  progress: { flex: 1, gap: spacing.sm },
}));
