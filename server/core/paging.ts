/** A page of rows that were read in cursor order, with `size` as their limit. */
export const pageOf = <Item>(items: Item[], size: number, cursorOf: (item: Item) => string) => ({
  items,
  nextCursor: items.length < size ? null : cursorOf(items.at(-1) as Item),
});
