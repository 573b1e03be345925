import type { Element, ElementContent } from 'hast';
import type { Block, TableCell } from '../shown-body';
import { isVisible } from './runs';

const MAX_COLUMNS = 100;
/** A lone row with more text than this in a cell is a page's columns, not data. */
const MAX_LONE_CELL = 200;
/** In characters. A longer word is broken, and a longer text gets no more of the spare width. */
const MAX_WORD = 24;
const MAX_WEIGHT = 40;
const PICTURE_WIDTH = 8;

const isTag = (node: ElementContent, pattern: RegExp) => node.type === 'element' && pattern.test(node.tagName);
const holds = (node: ElementContent, pattern: RegExp): boolean =>
  node.type === 'element' && node.children.some((child) => isTag(child, pattern) || holds(child, pattern));
const textOf = (node: ElementContent): string =>
  node.type !== 'element'
    ? node.value
    : node.children.map(textOf).join('') + (isTag(node, /^(p|div|br|li)$/) ? ' ' : '');
const hasContent = (node: ElementContent) => isVisible(textOf(node)) || isTag(node, /^img$/) || holds(node, /^img$/);

/** A row of cells that hold no further layout. */
const isDataRow = (node: Element) =>
  node.tagName === 'tr' &&
  node.children.every((child) => isTag(child, /^t[dh]$/) || !hasContent(child)) &&
  !holds(node, /^(table|tr)$/);

/** A table's contents in order, with each run of data rows gathered in an array. */
export function sectionsOf(table: Element): (ElementContent | Element[])[] {
  const sections: (ElementContent | Element[])[] = [];
  for (const node of table.children.flatMap((child) =>
    child.type === 'element' && isTag(child, /^t(head|body|foot)$/) ? child.children : child,
  )) {
    const last = sections.at(-1);
    if (node.type !== 'element' && !isVisible(node.value)) continue;
    if (node.type !== 'element' || !isDataRow(node)) sections.push(node);
    else if (Array.isArray(last)) last.push(node);
    else sections.push([node]);
  }
  return sections;
}

interface Placed {
  cell: Element;
  column: number;
  span: number;
}

/** Gives the cells that have content their columns, going round those that reach down from a row above. */
function placed(rows: Element[]): Placed[][] {
  const takenUntil: number[] = [];
  return rows.map(({ children }, row) => {
    let column = 0;
    return children.flatMap((cell) => {
      if (cell.type !== 'element' || !isTag(cell, /^t[dh]$/)) return [];
      while ((takenUntil[column] ?? 0) > row) column++;
      const span = Math.min(Math.max(1, parseInt(String(cell.properties.colSpan)) || 1), MAX_COLUMNS);
      const start = column;
      for (column += span; takenUntil.length < Math.min(column, MAX_COLUMNS);) takenUntil.push(0);
      takenUntil.fill(row + (Number(cell.properties.rowSpan) || 1), start, column);
      return hasContent(cell) ? [{ cell, column: start, span }] : [];
    });
  });
}

/** The rows as a grid, or nothing if they only lay out a page. Rows and columns that are wholly empty are only spacing. */
export function gridOf(given: Element[], blocksIn: (cell: Element) => Block[]): Block | undefined {
  const rows = placed(given).filter((row) => row.length > 0);
  const starts = [...new Set(rows.flat().map(({ column }) => column))].sort((a, b) => a - b);
  const isProse =
    rows.length === 1 && rows.flat().some(({ cell }) => textOf(cell).replace(/\s+/g, ' ').length > MAX_LONE_CELL);
  if (starts.length < 2 || starts.length > MAX_COLUMNS || isProse) return undefined;

  const columns = starts.map(() => ({ narrowest: 1, weight: 1 }));
  const cellsOf = (row: Placed[]) => {
    const cells: TableCell[] = [];
    let next = 0;
    const padTo = (end: number) => {
      for (; next < end; next++) cells.push({ span: 1, tokens: [] });
    };
    for (const { cell, column, span } of row) {
      padTo(starts.indexOf(column));
      const covered = columns.slice(
        next,
        next + starts.filter((start) => start >= column && start < column + span).length,
      );
      const words = textOf(cell)
        .trim()
        .split(/[ \t\r\n]+/);
      const longest = words.reduce(
        (most, { length }) => Math.max(most, length),
        holds(cell, /^img$/) ? PICTURE_WIDTH : 0,
      );
      for (const each of covered) {
        each.narrowest = Math.max(each.narrowest, Math.min(longest, MAX_WORD) / covered.length);
        each.weight = Math.max(each.weight, Math.min(words.join(' ').length, MAX_WEIGHT) / covered.length);
      }
      cells.push({ span: covered.length, tokens: blocksIn(cell) });
      next += covered.length;
    }
    padTo(starts.length);
    return cells;
  };
  return { type: 'table', rows: rows.map(cellsOf), columns };
}
