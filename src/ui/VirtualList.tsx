import {
  // eslint-disable-next-line no-restricted-imports -- This module adds the cell.
  FlashList,
  type FlashListProps,
  type FlashListRef,
  useFlashListContext,
} from '@shopify/flash-list';
import type { ComponentProps, Ref } from 'react';
import { View } from 'react-native';

/** Scroll anchoring would leave a row that moves to the top above the viewport. */
const CONTENT_POSITION = { disabled: true };

/** A layout event can arrive after the data has become shorter than `index`, and FlashList would then throw. */
function ListCell({
  index,
  onLayout,
  ...viewProps
}: ComponentProps<typeof View> & { index: number }) {
  const list = useFlashListContext();
  return (
    <View
      {...viewProps}
      onLayout={event => list?.getRef()?.getLayout(index) && onLayout?.(event)}
    />
  );
}

/** A long list that starts at its top. Rows are recycled, so a row's state must not outlast its item. */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={CONTENT_POSITION}
      {...props}
    />
  );
}
