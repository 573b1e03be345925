// eslint-disable-next-line no-restricted-imports -- the one place that draws it
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { ListCell } from './ListCell';

/** Every long list. It recycles its rows, and the Tab key still goes through them in the order that they are seen. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return <FlashList CellRendererComponent={ListCell} {...props} />;
}
