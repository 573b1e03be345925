import { View, type ViewProps } from 'react-native';

// Tab follows the document, where recycled rows stand in any order. Each is placed by its own coordinates, so they
// can be sorted just before Tab moves without anything being seen to change.

const indexOf = (cell: Element) => Number(cell.getAttribute('data-row'));

function sortCells(list: Element) {
  const cells = [...list.querySelectorAll(':scope > [data-row]')];
  const sorted = [...cells].sort((a, b) => indexOf(a) - indexOf(b));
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
  if (key !== 'Tab') return;
  const lists = new Set([...document.querySelectorAll('[data-row]')].map(({ parentElement }) => parentElement));
  for (const list of lists) if (list) sortCells(list);
}

window.addEventListener('keydown', onKeyDown, true);

export function ListCell({ index, ...props }: ViewProps & { index: number }) {
  return <View {...props} {...{ dataSet: { row: index } }} />;
}
