import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useLocalization } from '@/shared/i18n';
import { createThemedStyles, motion, spacing } from '@/shared/theme';

import { IconButton } from './icon-button';
import { Text } from './text';
import { useSheetPresence } from './use-sheet-presence';

const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** A request to close: the backdrop, the close button, a drag or Android's back button. */
  onClose(): void;
  /** Called once the sheet is gone. iOS cannot present a picker or pop a screen before that. */
  onClosed?(): void;
  children: ReactNode;
}

/** One sheet shows at a time: a later one waits for it to close, so sheets must not be nested. */
export function Sheet({ onClosed, ...panelProps }: SheetProps): ReactElement | null {
  const isMounted = useSheetPresence(panelProps.isOpen, onClosed);
  if (!isMounted) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
    >
      <SheetPanel {...panelProps} />
    </Modal>
  );
}

function SheetPanel({ isOpen, title, onClose, children }: SheetProps): ReactElement {
  const { t } = useLocalization();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useSafeAreaFrame().height;
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    const easing = isOpen ? Easing.out(Easing.cubic) : Easing.in(Easing.quad);
    openProgress.set(withTiming(isOpen ? 1 : 0, { duration: motion.normalMs, easing }));
  }, [isOpen, openProgress]);

  const drag = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      const shouldClose = event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY;
      if (shouldClose) scheduleOnRN(onClose);
      // The parent may keep `isOpen` true, so the panel springs back after the exit's duration.
      dragOffset.set(withDelay(shouldClose ? motion.normalMs : 0, withSpring(0, motion.spring)));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() + (1 - openProgress.get()) * windowHeight }],
  }));

  return (
    <GestureHandlerRootView style={[styles.fill, !isOpen && styles.inert]}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable tabIndex={-1} style={styles.fill} onPress={() => onClose()} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, panelStyle]}>
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <Text
                  role="heading"
                  variant="heading"
                  maxFontSizeMultiplier={1.4}
                  style={styles.fill}
                >
                  {title}
                </Text>
                <IconButton icon={X} label={t('common.close')} variant="field" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes }) => ({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radius.capsule,
    backgroundColor: colors.toggleOff,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
