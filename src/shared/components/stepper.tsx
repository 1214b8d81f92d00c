import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import { useLocalization } from '@/shared/i18n';
import { createThemedStyles, useTheme } from '@/shared/theme';

import { StepButton } from './step-button';
import { Text } from './text';

interface StepperProps {
  /** The accessibility label of the input; the labels of both buttons contain it. */
  label: string;
  value: number;
  /** A typed number arrives unclamped; empty or non-integer text arrives as `NaN`. */
  onChange(value: number): void;
  onBlur?(): void;
  min: number;
  max: number;
  step?: number;
  unit?: string;
  hasError?: boolean;
  /** Lets a form focus the input, which scrolls an invalid value into view. */
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

function parseInteger(text: string): number {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}

export function Stepper({
  label,
  value,
  onChange,
  onBlur,
  min,
  max,
  step = 1,
  unit,
  hasError = false,
  ref,
}: StepperProps): ReactElement {
  const { t } = useLocalization();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);
  const [isFocused, setIsFocused] = useState(false);
  const [typedText, setTypedText] = useState('');
  const text = Object.is(parseInteger(typedText), value)
    ? typedText
    : String(Number.isNaN(value) ? '' : value);

  /** Moves to the adjacent multiple of `step`, within `min` and `max`. */
  function applyStep(direction: 1 | -1): void {
    const stepIndex = direction > 0 ? Math.floor(value / step) : Math.ceil(value / step);
    const nextValue = (stepIndex + direction) * step;
    onChange(Number.isNaN(value) ? min : Math.min(max, Math.max(min, nextValue)));
  }

  return (
    <View style={[styles.stepper, isFocused && styles.focused, hasError && styles.invalid]}>
      <StepButton
        icon={Minus}
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onStep={() => applyStep(-1)}
      />
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.value}
      >
        <View style={styles.inputBox}>
          {/* A TextInput has no intrinsic width, so this hidden copy of its text supplies one. */}
          <Text aria-hidden variant="bodyStrong" style={styles.sizer}>
            {'0'.repeat(Math.max(1, text.length))}
          </Text>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={unit}
            value={text}
            inputMode="numeric"
            returnKeyType="done"
            keyboardAppearance={scheme}
            cursorColor={colors.work}
            maxLength={String(max).length + 2}
            maxFontSizeMultiplier={2}
            selectTextOnFocus
            style={styles.input}
            onChangeText={(nextText) => {
              setTypedText(nextText);
              onChange(parseInteger(nextText));
            }}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
          />
        </View>
        {unit !== undefined && (
          <Text aria-hidden variant="bodyStrong">
            {unit}
          </Text>
        )}
      </Pressable>
      <StepButton
        icon={Plus}
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onStep={() => applyStep(1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes, typography }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.capsule,
    backgroundColor: colors.field,
  },
  focused: { boxShadow: `0 0 0 2px ${colors.text}` },
  invalid: { boxShadow: `0 0 0 2px ${colors.error}` },
  value: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 68,
    marginHorizontal: -6,
  },
  inputBox: { justifyContent: 'center', minHeight: sizes.touchTarget },
  sizer: { opacity: 0, paddingHorizontal: 1 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    textAlign: 'center',
    fontFamily: typography.bodyStrong.fontFamily,
    fontSize: typography.bodyStrong.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
