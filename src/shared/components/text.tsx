import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme, type ColorName, type TextVariant } from '@/shared/theme';

import { breakLigatures } from './break-ligatures';

interface TextProps extends NativeTextProps {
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
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors, typography } = useTheme();
  const fontSize = StyleSheet.flatten(style)?.fontSize ?? typography[variant].fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    >
      {breakLigatures(children, fontSize)}
    </NativeText>
  );
}
