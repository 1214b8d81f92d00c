import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { BASE_LETTER_SPACING, useTheme, type ColorName, type TextVariant } from '@/shared/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** A theme color. Every `Tone` is one. */
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, for a number that changes in place. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        { letterSpacing: BASE_LETTER_SPACING },
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
