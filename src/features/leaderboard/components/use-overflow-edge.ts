import type { FlashListRef } from '@shopify/flash-list';
import { useState, type RefObject } from 'react';

import { useTabBarInset } from '@/shared/components';

/** An item is in view while a band of this height around its center is, as for a whole row. */
const MIN_VISIBLE_HEIGHT = 56;

export type Edge = 'top' | 'bottom';

interface OverflowEdge {
  /** The edge of the viewport that the item is past, or null while it is in view. */
  edge: Edge | null;
  /** Call it after each scroll and each layout of the list. */
  updateEdge(): void;
}

/** FlashList's viewability callbacks count an item behind the floating tab bar as visible. */
export function useOverflowEdge<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  index: number,
): OverflowEdge {
  const bottomInset = useTabBarInset();
  const [edge, setEdge] = useState<Edge | null>(null);

  function updateEdge(): void {
    const list = listRef.current;
    const layout = list?.getLayout(index);
    if (!list || !layout) return;
    const top = list.getFirstItemOffset() + layout.y - list.getAbsoluteLastScrollOffset();
    const center = top + layout.height / 2;
    const visibleHeight = list.getWindowSize().height - bottomInset;
    if (center - MIN_VISIBLE_HEIGHT / 2 < 0) setEdge('top');
    else setEdge(center + MIN_VISIBLE_HEIGHT / 2 > visibleHeight ? 'bottom' : null);
  }

  return { edge, updateEdge };
}
