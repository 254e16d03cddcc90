import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '../theme';

// By default FlashList follows the first visible row through a re-sort, which scrolls a new leader out of view.
const FIXED_SCROLL_OFFSET = { disabled: true };

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** Set when no footer or tab bar is below the list, so that its end clears the home indicator. */
  hasBottomInset?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** Rows are recycled, so a row must derive its state from its item. */
export function VirtualList<Item>({
  hasBottomInset = false,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = SCREEN_PADDING + (hasBottomInset ? insets.bottom : 0);
  return (
    <FlashList
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ padding: SCREEN_PADDING, paddingBottom }}
      {...listProps}
    />
  );
}
