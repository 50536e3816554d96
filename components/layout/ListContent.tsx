import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

interface ListContentProps<Item> extends Omit<
  FlashListProps<Item>,
  'onRefresh'
> {
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

// FlashList holds the scroll position, which would put a new first row off-screen.
const scrollAnchoring = { disabled: true };

export function ListContent<Item>({
  onRefresh,
  ...listProps
}: ListContentProps<Item>) {
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      contentContainerStyle={padding}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={scrollAnchoring}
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
