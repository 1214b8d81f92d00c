import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, useTheme, type ColorName, type Tone } from '@/shared/theme';

import { PressableScale } from './pressable-scale';
import { Text } from './text';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const SIZES = {
  large: { minHeight: sizes.control, padding: spacing.xl, text: 'headline', icon: 20 },
  medium: { minHeight: sizes.touchTarget, padding: spacing.lg, text: 'bodyStrong', icon: 18 },
  small: { minHeight: sizes.touchTarget, padding: spacing.md, text: 'captionStrong', icon: 16 },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** The fill of a `primary` button, or the text color of a `plain` one. */
  tone?: Tone;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where it needs context: "Accept Can's request". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getColorNames(
  variant: ButtonVariant,
  tone: Tone,
): { fill?: ColorName; content: ColorName } {
  switch (variant) {
    case 'primary':
      return { fill: tone, content: 'onAccent' };
    case 'secondary':
      return { fill: 'field', content: 'text' };
    case 'destructive':
      return { fill: 'errorTint', content: 'error' };
    case 'plain':
      return { content: tone };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  tone = 'work',
  size = 'large',
  icon: Icon,
  isIconFilled = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = getColorNames(variant, tone);
  const { minHeight, padding, text, icon: iconSize } = SIZES[size];
  const contentColor = colors[content];

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      isBusy={isLoading}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight, paddingHorizontal: padding, backgroundColor: fill && colors[fill] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={contentColor} />}
      {Icon && !isLoading && (
        <Icon size={iconSize} color={contentColor} fill={isIconFilled ? contentColor : 'none'} />
      )}
      <Text variant={text} color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderRadius: radius.capsule,
  },
  label: { flexShrink: 1 },
});
