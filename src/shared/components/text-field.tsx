import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, useTheme } from '@/shared/theme';

import { FieldError } from './field-error';
import { Text } from './text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: LucideIcon;
  /** Fixed text before the input, such as `@`. */
  prefix?: string;
  hint?: string;
  /** Shown in place of `hint`. */
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon: Icon,
  prefix,
  hint,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong" color="textSecondary" style={styles.note}>
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {Icon && <Icon size={20} color={colors.textSecondary} />}
        {prefix !== undefined && (
          <Text aria-hidden variant="bodyLarge" color="textSecondary">
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.work}
          {...inputProps}
          style={styles.input}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing, typography }) => ({
  field: { gap: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg - 2,
    borderWidth: 2,
    borderColor: colors.separator,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 4,
    padding: 0,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    // Above 0.03 em, Android drops the "fi" ligature, whose dotless i reads as the Turkish ı.
    letterSpacing: 0.55,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
