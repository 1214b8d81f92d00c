import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { spacing } from '@/shared/theme';

import { useTabBarInset } from './tab-bar-layout';
import { useRefreshControl } from './use-refresh-control';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  onRefresh(): Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

/** The body of a `Screen` with the `list` layout: a padded `FlashList` with pull to refresh. */
export function ScreenList<Item>({ onRefresh, ...listProps }: ScreenListProps<Item>): ReactElement {
  const paddingBottom = useTabBarInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      // The default would scroll an item that is inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}
