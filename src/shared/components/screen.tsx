import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '@/shared/theme';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useTabBarInset } from './tab-bar-layout';
import { useRefreshControl } from './use-refresh-control';

interface ScreenProps extends ScreenHeaderProps {
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Pinned under the header: banners, or tabs that must not scroll away. */
  banner?: ReactNode;
  /** Drawn behind everything, such as a `Glow`. */
  background?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /**
   * `scroll` and `fixed` pad the body and keep it clear of the tab bar. `list` adds no padding:
   * its child scrolls by itself, padded by `spacing.lg` at the sides and `useTabBarInset()` below.
   */
  layout?: 'scroll' | 'fixed' | 'list';
  /** Enables pull to refresh in the `scroll` layout. */
  onRefresh?(): Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  banner,
  background,
  footer,
  layout = 'scroll',
  onRefresh,
  contentStyle,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useTabBarInset();
  const refreshControl = useRefreshControl(onRefresh);
  const hasStandardHeader = headerProps.title !== undefined || headerProps.hasBackButton;
  const paddedStyle = [styles.content, { paddingBottom: footer ? spacing.md : bottomInset }];

  return (
    <View style={styles.screen}>
      {background}
      {/* Edge-to-edge Android does not resize the window, so both platforms need `padding`. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.column, { paddingTop: insets.top }]}
      >
        {/* With large text, banners would otherwise leave no room for the body. */}
        <ScrollView
          alwaysBounceVertical={false}
          scrollsToTop={false}
          keyboardShouldPersistTaps="handled"
          style={styles.top}
          contentContainerStyle={styles.topContent}
        >
          {header ?? (hasStandardHeader && <ScreenHeader {...headerProps} />)}
          {banner}
        </ScrollView>
        {layout === 'scroll' ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.scrollContent, paddedStyle, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, layout === 'fixed' && paddedStyle, contentStyle]}>
            {children}
          </View>
        )}
        {footer && <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
  top: { flexGrow: 0, flexShrink: 0, maxHeight: '40%' },
  topContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
