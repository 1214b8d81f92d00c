import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, useTheme, type Tone } from '@/shared/theme';

import { Text } from './text';

interface PillProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  size?: 'small' | 'medium';
  /** Replaces `label` for screen readers, where the icon carries part of the meaning. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Pill({
  label,
  tone,
  icon: Icon,
  size = 'medium',
  accessibilityLabel,
  style,
}: PillProps): ReactElement {
  const { color, tint } = useTheme().tones[tone];
  const isSmall = size === 'small';
  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      style={[styles.pill, styles[size], { backgroundColor: tint }, style]}
    >
      {Icon && <Icon size={isSmall ? 12 : 15} color={color} />}
      <Text variant={isSmall ? 'microStrong' : 'captionStrong'} color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.capsule,
  },
  small: { paddingHorizontal: spacing.sm, paddingVertical: 2 },
  medium: { paddingHorizontal: 10, paddingVertical: spacing.xs },
});
