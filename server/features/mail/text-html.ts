import escapeHtml from 'escape-html';

const QUOTE_MARKS = /^(?:> ?)+/;
const MAX_QUOTE_DEPTH = 10;

/** Plain text as HTML that keeps its lines and spaces. Lines that start with ">" become quotes. */
export function htmlOfText(text: string) {
  let html = '';
  let depth = 0;
  for (const [index, line] of text.trimEnd().split(/\r?\n/).entries()) {
    const marks = QUOTE_MARKS.exec(line)?.[0] ?? '';
    const wanted = Math.min(marks.replaceAll(' ', '').length, MAX_QUOTE_DEPTH);
    if (wanted > depth) html += '<blockquote type="cite">'.repeat(wanted - depth);
    else if (wanted < depth) html += '</blockquote>'.repeat(depth - wanted);
    else if (index > 0) html += '<br>';
    html += escapeHtml(line.slice(marks.length));
    depth = wanted;
  }
  return `<div style="white-space:pre-wrap">${html}${'</blockquote>'.repeat(depth)}</div>`;
}
