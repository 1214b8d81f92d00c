import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldError, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { createThemedStyles, useTheme } from '@/shared/theme';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange(code: string): void;
}

/** Six cells under one invisible input, so that paste and one-time-code autofill work. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactElement {
  const { t } = useLocalization();
  const { scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : -1;

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong" color="textSecondary" style={styles.label}>
        {t('auth.code')}
      </Text>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                Boolean(error) && styles.invalidCell,
                index === activeIndex && styles.activeCell,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.3}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        {/* No `maxLength`: it would cut a pasted code that contains spaces. */}
        <TextInput
          aria-label={t('auth.code')}
          accessibilityHint={error}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={scheme}
          value={code}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  field: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.xs },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.separator,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  activeCell: { borderColor: colors.text },
  invalidCell: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1, outlineWidth: 0 },
}));
