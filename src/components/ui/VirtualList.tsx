import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';

import { SPACING } from '../../config/theme';
import type { ListPosition } from './Card';

const CONTENT_STYLE = {
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.xs,
  paddingBottom: SPACING.lg,
};
// FlashList's default keeps the visible rows in place, which hides a row inserted above them.
const SCROLL_ANCHORING = { disabled: true };

/** Returns whether the row at `index` starts or ends a run of rows between headers. */
export function getSectionPosition<T>(
  items: readonly T[],
  index: number,
  isHeader: (item: T) => boolean = () => false,
): ListPosition {
  const isBoundary = (item: T | undefined): boolean => item === undefined || isHeader(item);
  return { isFirst: isBoundary(items[index - 1]), isLast: isBoundary(items[index + 1]) };
}

interface VirtualListProps<T> extends FlashListProps<T> {
  /** The list returns to its top whenever this changes, as after a new query. */
  scrollResetKey?: unknown;
}

export function VirtualList<T>({ scrollResetKey, ...props }: VirtualListProps<T>): ReactNode {
  const listRef = useRef<FlashListRef<T>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={CONTENT_STYLE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...props}
    />
  );
}
