import { useLayoutEffect } from 'react';
import { View, type ViewProps } from 'react-native';

// Screen readers and the Tab key follow the document, where recycled rows stand in any order. Each is placed by its
// own coordinates, so they can be sorted without anything being seen to change.

/** Scrolling recycles rows in every frame, and they are sorted once for many of those. */
const SORT_DELAY_MS = 100;

const indexOf = (cell: Element) => Number(cell.getAttribute('data-row'));

/** Moving a cell would drop the focus, a click or a selection. Two of them can be out of order, and then the focus stays. */
function worthOfLeaving(cell: Element, cellCount: number) {
  if (cell.matches(':focus-within')) return cellCount ** 2;
  return cell.matches(':active, :hover') || getSelection()?.containsNode(cell, true) ? cellCount : 1;
}

/** The most cells that are in order already, with those in use among them. A screen reader keeps its place in these. */
function cellsToLeave(cells: Element[]) {
  const runs = [{ cells: [] as Element[], last: -1, worth: 0 }];
  const bestOf = (some: typeof runs) => some.reduce((best, run) => (run.worth > best.worth ? run : best));
  for (const cell of cells) {
    const last = indexOf(cell);
    const before = bestOf(runs.filter((run) => run.last <= last));
    runs.push({ cells: [...before.cells, cell], last, worth: before.worth + worthOfLeaving(cell, cells.length) });
  }
  return bestOf(runs).cells;
}

function sortCells(list: Element) {
  const cells = [...list.querySelectorAll(':scope > [data-row]')];
  const sorted = [...cells].sort((a, b) => indexOf(a) - indexOf(b));
  if (sorted.every((cell, index) => cell === cells[index])) return;
  const left = cellsToLeave(cells);
  sorted.forEach((cell, index) => {
    if (left.includes(cell)) return;
    if (index === 0) left[0]?.before(cell);
    else sorted[index - 1]?.after(cell);
  });
}

let timer: ReturnType<typeof setTimeout> | undefined;

function sortLists() {
  clearTimeout(timer);
  timer = undefined;
  new Set([...document.querySelectorAll('[data-row]')].flatMap((cell) => cell.parentElement ?? [])).forEach(sortCells);
}

function sortSoon() {
  timer ??= setTimeout(sortLists, SORT_DELAY_MS);
}

window.addEventListener('keydown', ({ key }) => key === 'Tab' && sortLists(), true);

export function ListCell({ index, ...props }: ViewProps & { index: number }) {
  useLayoutEffect(sortSoon, [index]);
  return <View {...props} {...{ dataSet: { row: index } }} />;
}
