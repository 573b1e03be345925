import type { FlashListProps } from '@shopify/flash-list';

/** A phone orders the focus by position, so the list's own cell will do. */
export const ListCell: FlashListProps<unknown>['CellRendererComponent'] = undefined;
