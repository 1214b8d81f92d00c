import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/shared/i18n';
import { sizes, spacing } from '@/shared/theme';

import { IconButton } from './icon-button';
import { Text } from './text';

export interface ScreenHeaderProps {
  title?: string;
  /** Shows a back button and centers the title. Without it the title is large. */
  hasBackButton?: boolean;
  /** Replaces `navigateBack` as the back button's action. */
  onBack?(): void;
  /** The trailing element, usually an `IconButton`. */
  action?: ReactNode;
}

/** Returns to the previous screen, or to `/` when a link opened this one with no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({
  title,
  hasBackButton = false,
  onBack = navigateBack,
  action,
}: ScreenHeaderProps): ReactElement {
  const { t } = useLocalization();
  return (
    <View style={styles.header}>
      {hasBackButton && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
      <View style={styles.title}>
        {title !== undefined && (
          <Text
            role="heading"
            variant={hasBackButton ? 'headline' : 'title'}
            align={hasBackButton ? 'center' : 'left'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1 },
  action: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
  },
});
