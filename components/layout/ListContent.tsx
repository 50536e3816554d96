import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useInsertionEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { ListCell } from './ListCell';
import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

interface ListContentProps<Item> extends Omit<
  FlashListProps<Item>,
  'onRefresh'
> {
  onRefresh?: () => Promise<unknown>;
}

/** Up to this offset into its first row, a list counts as being at the top. */
const TOP_THRESHOLD = spacing.xl;

/** Scrolled rows stay in position when `data` changes. At the top, a new first row comes into view. */
export function ListContent<Item>({
  onRefresh,
  ...listProps
}: ListContentProps<Item>) {
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);

  // FlashList corrects its offset in a layout effect, and only an insertion effect runs earlier.
  useInsertionEffect(() => {
    const list = listRef.current;
    if (!list) return;
    const offset =
      list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
    // This skips the correction for one render.
    if (offset <= TOP_THRESHOLD) list.prepareForLayoutAnimationRender();
  }, [listProps.data]);
  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={listRef}
      contentContainerStyle={padding}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      {...listProps}
    />
  );
}

/** The `ItemSeparatorComponent` of a list of cards. */
export function CardSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({ separator: { height: spacing.md } });
