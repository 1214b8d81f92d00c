import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, sizes, useTheme, type ColorName } from '@/shared/theme';

import { PressableScale } from './pressable-scale';
import { Text } from './text';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessibility label. It must state `badgeCount` too. */
  label: string;
  onPress(): void;
  /** `card` lies on the screen's background, `field` on a card; `plain` has no fill. */
  variant?: 'card' | 'field' | 'plain';
  size?: 'medium' | 'large';
  color?: ColorName;
  isIconFilled?: boolean;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'card',
  size = 'medium',
  color = 'text',
  isIconFilled = false,
  badgeCount = 0,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const diameter = size === 'large' ? sizes.control : sizes.touchTarget;
  const backgroundColor = variant === 'plain' ? undefined : colors[variant];

  return (
    <PressableScale
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { width: diameter, height: diameter, backgroundColor }, style]}
    >
      <Icon size={20} color={colors[color]} fill={isIconFilled ? colors[color] : 'none'} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="microStrong" color="onAccent" maxFontSizeMultiplier={1.2}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.capsule },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 19,
    minHeight: 19,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.capsule,
    backgroundColor: colors.work,
  },
}));
