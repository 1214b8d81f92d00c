import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  IconChip,
  Illustration,
  PressableScale,
  Text,
  type IllustrationName,
} from '@/shared/components';
import { sizes, spacing } from '@/shared/theme';

import { MAX_FONT_SCALE } from './friend-strip';

interface StripPromptProps {
  illustration: IllustrationName;
  text: string;
  icon: LucideIcon;
  accessibilityHint?: string;
  onPress(): void;
}

/** The empty and error states of the strip, as one large button. */
export function StripPrompt({
  illustration,
  text,
  icon,
  accessibilityHint,
  onPress,
}: StripPromptProps): ReactElement {
  return (
    <PressableScale
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      style={styles.prompt}
    >
      <Illustration name={illustration} width={92} />
      <Text
        variant="label"
        color="textSecondary"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
      <IconChip icon={icon} tone="work" size={sizes.touchTarget} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg - 1,
  },
  text: { flex: 1 },
});
