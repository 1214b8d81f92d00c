import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/shared/theme';

export const TAB_BAR_HEIGHT = 64;

/** The distance from the bottom of the window to the bottom of the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The bottom padding that keeps content clear of the tab bar or, outside tabs, the home bar. */
export function useTabBarInset(): number {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const offset = useTabBarOffset();
  return isInsideTabs ? offset + TAB_BAR_HEIGHT + spacing.md : offset + spacing.xs;
}
