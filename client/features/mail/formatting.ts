export interface Selection {
  start: number;
  end: number;
}

export type Format = 'bold' | 'italic' | 'bullets' | 'numbers' | 'link';
type Edit = { text: string; selection: Selection };

const LIST_MARK = /^(- |\d+\. )/;

function wrap(text: string, { start, end }: Selection, mark: string): Edit {
  // A mark counts only when it touches a word, and only within a line.
  while (start < end && /\s/.test(text.charAt(start))) start++;
  while (start < end && /\s/.test(text.charAt(end - 1))) end--;
  const [before, chosen, after] = [text.slice(0, start), text.slice(start, end), text.slice(end)];
  const stars = Math.min(/\**$/.exec(before.slice(-3))?.[0].length ?? 0, /^\**/.exec(after)?.[0].length ?? 0);
  if (stars === mark.length || stars === 3) {
    const selection = { start: start - mark.length, end: end - mark.length };
    return { text: before.slice(0, -mark.length) + chosen + after.slice(mark.length), selection };
  }
  const inner = chosen.replace(/\s*\n\s*/g, (gap) => mark + gap + mark);
  const selection = { start: start + mark.length, end: start + mark.length + inner.length };
  return { text: before + mark + inner + mark + after, selection };
}

function list(text: string, { start, end }: Selection, markOf: (index: number) => string): Edit {
  const from = start === 0 ? 0 : text.lastIndexOf('\n', start - 1) + 1;
  const to = (text + '\n').indexOf('\n', end);
  const lines = text.slice(from, to).split('\n');
  const isListed = lines.every((line, index) => line.startsWith(markOf(index)));
  const changed = lines.map((line, index) => (isListed ? '' : markOf(index)) + line.replace(LIST_MARK, '')).join('\n');
  const caret = from + changed.length;
  return { text: text.slice(0, from) + changed + text.slice(to), selection: { start: caret, end: caret } };
}

function link(text: string, { start, end }: Selection): Edit {
  const chosen = text.slice(start, end);
  const isAddress = /^https?:\/\/\S+$/i.test(chosen);
  const written = isAddress ? `[](${chosen})` : `[${chosen}](https://)`;
  // The caret goes to whichever half is missing.
  const caret = start + (isAddress || !chosen ? 1 : written.length - 1);
  return { text: text.slice(0, start) + written + text.slice(end), selection: { start: caret, end: caret } };
}

/** What a button of the formatting bar does to the body. The marks are Markdown's, and a second press takes them off. */
export function applyFormat(format: Format, text: string, selection: Selection): Edit {
  switch (format) {
    case 'bold':
      return wrap(text, selection, '**');
    case 'italic':
      return wrap(text, selection, '*');
    case 'bullets':
      return list(text, selection, () => '- ');
    case 'numbers':
      return list(text, selection, (index) => `${index + 1}. `);
    case 'link':
      return link(text, selection);
  }
}
