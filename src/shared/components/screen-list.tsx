import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { spacing } from '@/shared/theme';

import { useTabBarInset } from './tab-bar-layout';
import { useRefreshControl } from './use-refresh-control';

/** The share of the window's height in which an empty state is centered. */
const EMPTY_HEIGHT_RATIO = 0.6;

interface ScreenListProps<Item> extends FlashListProps<Item> {
  ListEmptyComponent?: ReactElement;
  onRefresh(): Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

/** The body of a `Screen` with the `list` layout: a padded `FlashList` with pull to refresh. */
export function ScreenList<Item>({
  onRefresh,
  ListEmptyComponent,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const paddingBottom = useTabBarInset();
  const minHeight = useWindowDimensions().height * EMPTY_HEIGHT_RATIO;
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      // The default would scroll an item that is inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={<View style={{ minHeight }}>{ListEmptyComponent}</View>}
      {...listProps}
    />
  );
}
