import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, sizes, spacing, useTheme } from '@/shared/theme';

import { PressableScale } from './pressable-scale';
import { HIGHLIGHT_INSET, SlidingHighlight } from './sliding-highlight';
import { TAB_BAR_HEIGHT, useTabBarOffset } from './tab-bar-layout';
import { Text } from './text';

/** Below this window width, five Turkish labels need the side margins. */
const NARROW_WINDOW_WIDTH = 360;

/** For `<Tabs tabBar={(props) => <TabBar {...props} />}>`. Reads `title` and `tabBarIcon`. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const bottom = useTabBarOffset();
  const windowWidth = useWindowDimensions().width;
  const margin = windowWidth < NARROW_WINDOW_WIDTH ? spacing.xs : spacing.lg;
  const width = Math.min(windowWidth, sizes.maxContentWidth) - 2 * margin;

  return (
    <>
      {/* Fades out the content that scrolls behind and below the capsule. */}
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.55]}
        style={[styles.fade, { height: bottom + TAB_BAR_HEIGHT }]}
      />
      <View role="tablist" style={[styles.bar, { bottom, width }]}>
        <SlidingHighlight
          selectedIndex={state.index}
          itemCount={state.routes.length}
          style={styles.highlight}
        />
        {state.routes.map((route, index) => {
          const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
          const isSelected = index === state.index;
          const color = isSelected ? 'work' : 'textSecondary';

          function selectTab(): void {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isSelected && !event.defaultPrevented)
              navigation.navigate(route.name, route.params);
          }

          return (
            <PressableScale
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              haptic="selection"
              onPress={selectTab}
              style={styles.tab}
            >
              {tabBarIcon?.({ focused: isSelected, color: colors[color], size: 22 })}
              <Text
                variant={isSelected ? 'microStrong' : 'micro'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {title}
              </Text>
            </PressableScale>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    padding: HIGHLIGHT_INSET,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radius.capsule,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  fade: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  highlight: { backgroundColor: colors.workTint },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
