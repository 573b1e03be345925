import { useId, useLayoutEffect } from 'react';
import { View, type ViewProps } from 'react-native';

// Tab follows the document, where recycled rows stand in any order. Each is placed by its own coordinates, so they
// can be sorted just before Tab moves without anything being seen to change.

const indexOf = (cell: Element) => Number(cell.getAttribute('data-row'));

const cellsIn = (list: Element) => [...list.querySelectorAll(':scope > [data-row]')];
const inRowOrder = (cells: Element[]) => [...cells].sort((a, b) => indexOf(a) - indexOf(b));
const allLists = () =>
  new Set([...document.querySelectorAll('[data-row]')].flatMap((cell) => cell.parentElement ?? []));

function sortCells(list: Element) {
  const cells = cellsIn(list);
  const sorted = inRowOrder(cells);
  if (sorted.every((cell, index) => cell === cells[index])) return;
  // Moving the cell that has the focus would drop it, so the others move around that one.
  const held = Math.max(
    0,
    sorted.findIndex((cell) => cell.contains(document.activeElement)),
  );
  sorted[held]?.before(...sorted.slice(0, held));
  sorted[held]?.after(...sorted.slice(held + 1));
}

function onKeyDown({ key }: KeyboardEvent) {
  if (key === 'Tab') allLists().forEach(sortCells);
}

window.addEventListener('keydown', onKeyDown, true);

/** Scrolling recycles rows in every frame, and the order is worked out once for them all. */
const ORDER_DELAY_MS = 100;
let orderTimer: ReturnType<typeof setTimeout> | undefined;

/** A screen reader is given the order by `aria-owns`, since moving a row at any time could drop a click or a selection. */
function noteOrderSoon() {
  orderTimer ??= setTimeout(() => {
    orderTimer = undefined;
    for (const list of allLists()) {
      const ids = inRowOrder(cellsIn(list))
        .map(({ id }) => id)
        .join(' ');
      if (list.getAttribute('aria-owns') !== ids) list.setAttribute('aria-owns', ids);
    }
  }, ORDER_DELAY_MS);
}

export function ListCell({ index, ...props }: ViewProps & { index: number }) {
  useLayoutEffect(noteOrderSoon, [index]);
  return <View {...props} id={useId()} {...{ dataSet: { row: index } }} />;
}
