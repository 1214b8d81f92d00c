import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/shared/i18n';
import { createThemedStyles, useTheme, type Tone } from '@/shared/theme';

import { IconButton } from './icon-button';
import { PressableScale } from './pressable-scale';
import { STATUS_ICONS } from './status-icons';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  tone: Tone;
  text: string;
  /** Defaults to the status icon of `tone`. */
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

export function Banner({
  tone,
  text,
  icon: Icon = STATUS_ICONS[tone],
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useLocalization();
  const { color, tint } = useTheme().tones[tone];
  const styles = useStyles();
  useAnnouncement(text);

  return (
    <View role="status" aria-live="polite" style={[styles.banner, { backgroundColor: tint }]}>
      <Icon size={20} color={color} />
      <View style={[styles.content, !onDismiss && styles.lastContent]}>
        <Text variant="captionStrong" color={tone} style={styles.text}>
          {text}
        </Text>
        {action && (
          <PressableScale onPress={() => action.onPress()} style={styles.actionTarget}>
            <View style={styles.action}>
              <Text variant="captionStrong" color={tone}>
                {action.label}
              </Text>
            </View>
          </PressableScale>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('common.dismiss')}
          variant="plain"
          color={tone}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg - 2,
    paddingVertical: 2,
    borderRadius: radius.field,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginLeft: spacing.md,
  },
  lastContent: { marginRight: spacing.md },
  text: { flexGrow: 1, flexBasis: 120, paddingVertical: spacing.sm },
  actionTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 6,
  },
  action: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.capsule,
    backgroundColor: colors.card,
  },
}));
