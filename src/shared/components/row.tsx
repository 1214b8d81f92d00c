import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing, useTheme, type ColorName, type Tone } from '@/shared/theme';

import { FieldError } from './field-error';
import { IconChip } from './icon-chip';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

/** With less room than this for the icon and the title, `trailing` wraps to a second line. */
const MIN_CONTENT_WIDTH = 128;
const MIN_CONTENT_WIDTH_WITHOUT_ICON = 96;
/** Above this font scale, `value` moves under the title, whose words it would otherwise break. */
const MAX_FONT_SCALE_FOR_INLINE_VALUE = 1.4;

interface RowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: LucideIcon;
  tone?: Tone;
  /** An alternative to `icon`, such as an `Avatar`. */
  leading?: ReactNode;
  /** The current value, shown before the chevron. */
  value?: string;
  /** Replaces the chevron. It lies outside the area of `onPress`, so it can be a control. */
  trailing?: ReactNode;
  /** A validation message for the control in `trailing`. */
  error?: string;
  onPress?(): void;
  /** False for a row that acts in place, without opening anything. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function Row({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  tone = 'neutral',
  leading,
  value,
  trailing,
  error,
  onPress,
  isDestructive = false,
  hasChevron = !isDestructive,
  isDisabled,
}: RowProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const minWidth = icon || leading ? MIN_CONTENT_WIDTH : MIN_CONTENT_WIDTH_WITHOUT_ICON;
  const isValueInline = fontScale <= MAX_FONT_SCALE_FOR_INLINE_VALUE;
  const contentStyle = [styles.content, { flexBasis: minWidth * Math.min(fontScale, 2) }];

  const content = (
    <>
      {leading && <View style={styles.leading}>{leading}</View>}
      {icon && <IconChip icon={icon} tone={isDestructive ? 'error' : tone} />}
      <View style={styles.text}>
        <Text variant="label" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
        {value !== undefined && !isValueInline && <Text color="textSecondary">{value}</Text>}
      </View>
      {value !== undefined && isValueInline && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {onPress && !trailing && hasChevron && (
        <ChevronRight size={18} color={colors.textSecondary} />
      )}
    </>
  );

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        {onPress ? (
          <PressableScale isDisabled={isDisabled} onPress={() => onPress()} style={contentStyle}>
            {content}
          </PressableScale>
        ) : (
          <View style={contentStyle}>{content}</View>
        )}
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.sm - 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
  leading: { paddingVertical: spacing.xs },
  value: { maxWidth: '45%' },
});
