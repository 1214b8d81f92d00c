import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';

import { createRequiredContext } from '@/shared/create-required-context';
import { createThemedStyles, motion, spacing, useTheme, type Tone } from '@/shared/theme';

import { STATUS_ICONS } from './status-icons';
import { TAB_BAR_HEIGHT, useTabBarOffset } from './tab-bar-layout';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const TOAST_DURATION_MS = 4500;

interface ToastOptions {
  message: string;
  tone?: Tone;
}

interface ToastController {
  /** Replaces the visible toast, if there is one. */
  showToast(options: ToastOptions): void;
}

const [ToastContext, useToast] = createRequiredContext<ToastController>('ToastContext');

export { useToast };

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const controller = useMemo<ToastController>(() => ({ showToast: setToast }), []);

  useEffect(() => {
    if (toast === null) return undefined;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={controller}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View aria-live="polite">{toast && <Toast key={toast.message} {...toast} />}</View>
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

function Toast({ message, tone = 'info' }: ToastOptions): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const marginBottom = useTabBarOffset() + TAB_BAR_HEIGHT + spacing.md;
  const Icon = STATUS_ICONS[tone];
  useAnnouncement(message);

  return (
    <Animated.View
      role="alert"
      entering={FadeInDown.duration(motion.normalMs)}
      exiting={FadeOut.duration(motion.fastMs)}
      style={[styles.toast, { marginBottom }]}
    >
      <Icon size={20} color={colors.background} />
      <Text variant="label" color="background" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes }) => ({
  overlay: { justifyContent: 'flex-end', paddingHorizontal: spacing.lg, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    padding: spacing.lg,
    borderRadius: radius.field,
    backgroundColor: colors.text,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  },
  message: { flex: 1 },
}));
