import type { Block, Inline, TableCell } from './shown-body';

/** About how many views and runs of text are drawn at a time. */
export const PIECE_SIZE = 600;
const CHARACTERS_PER_UNIT = 200;

function sizeOf(inline: Inline): number {
  if (inline.type === 'image') return 1;
  if (inline.type === 'escape') return inline.text.length / CHARACTERS_PER_UNIT;
  return inline.tokens.reduce((sum, inner) => sum + sizeOf(inner), 1);
}

/** The beginning of a body. It is cut between paragraphs, items or rows, however deep those lie. */
export function firstPieces(blocks: Block[], pieces: number) {
  let room = pieces * PIECE_SIZE;
  let isWhole = true;

  function take<Item>(items: Item[], cut: (item: Item) => Item) {
    const taken: Item[] = [];
    for (const item of items) {
      if (room-- <= 0) break;
      taken.push(cut(item));
    }
    isWhole &&= taken.length === items.length;
    return taken;
  }
  const cutInside = <Holder extends { tokens: Block[] }>(holder: Holder) => ({
    ...holder,
    tokens: take(holder.tokens, cut),
  });
  /** A row is drawn whole, so that no cell seems empty. */
  function wholeRow(cells: TableCell[]) {
    const before = room;
    room = Number.MAX_SAFE_INTEGER;
    cells.forEach(cutInside);
    room = before - cells.length - (Number.MAX_SAFE_INTEGER - room);
    return cells;
  }
  function cut(block: Block): Block {
    if (block.type === 'blockquote') return cutInside(block);
    if (block.type === 'list') return { ...block, items: take(block.items, cutInside) };
    if (block.type === 'table') return { ...block, rows: take(block.rows, wholeRow) };
    if (block.type !== 'hr') room -= Math.floor(block.tokens.reduce((sum, inline) => sum + sizeOf(inline), 0));
    return block;
  }

  const taken = take(blocks, cut);
  return { blocks: taken, isWhole };
}
