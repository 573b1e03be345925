import { shownBodyOf } from '@eme/client/features/mail/html/tools';
import { firstPieces, PIECE_SIZE } from '@eme/client/features/mail/pieces';
import { htmlOfText } from '@eme/server/features/mail/text-html';
import { expect, test } from 'vitest';
import { readShown } from '../support/shown-mail';

const textOf = (html: string) => readShown(shownBodyOf(html)).text;
const table = (...rows: string[]) => `<table><tbody>${rows.map((row) => `<tr>${row}</tr>`).join('\n')}</tbody></table>`;

function struckOutIn(html: string) {
  const found: string[] = [];
  JSON.stringify(shownBodyOf(html), (_key, value) => {
    if (value?.type === 'del') found.push(readShown({ blocks: value.tokens }).text);
    return value;
  });
  return found;
}

test('a table keeps its empty cells, and the paragraphs that Outlook puts in each', () => {
  const cells = (...texts: string[]) =>
    texts.map((text) => `<td><p class=MsoNormal><span>${text || '<o:p>&nbsp;</o:p>'}</span></p></td>`).join('\n');
  const html = table(cells('', 'Mon', 'Tue'), cells('Ada', '', 'x'), cells('Bo', 'x', ''));
  expect(textOf(`Rota${table(`<td>${html}</td>`)}`)).toBe('Rota\n | Mon | Tue\nAda |  | x\nBo | x |');
});

test('cells that span rows or columns leave the others under their headings', () => {
  const html = table(
    '<th>Day<th>From<th>To',
    '<td rowspan=2>Mon<td>9<td>10',
    '<td>11<td>12',
    '<td colspan=2>Hours<td>2',
  );
  expect(textOf(html)).toBe('Day | From | To\nMon | 9 | 10\n | 11 | 12\nHours | 2');
  expect(shownBodyOf(html).blocks[0]).toHaveProperty('rows.3.0.span', 2);
});

test('a table that only lays out a page reads as one column', () => {
  const article = 'Long text. '.repeat(30).trim();
  expect(shownBodyOf(table('<td width=20>&nbsp;<td>One<td>', '<td><td>Two<td>')).blocks).toMatchObject([
    { type: 'paragraph' },
    { type: 'paragraph' },
  ]);
  expect(textOf(table(`<td>${article}<td>Aside`))).toBe(`${article}\nAside`);
});

test('raised and lowered figures stay apart from the number before them', () => {
  expect(textOf('$19<sup>99</sup>, H<sub>2</sub>O, 5<span style="vertical-align: super">50</span>')).toBe(
    '$19⁹⁹, H₂O, 5⁵⁰',
  );
});

test('a price that a style strikes out is struck out', () => {
  expect(struckOutIn('<span style="color:red; text-decoration: line-through">$40 &amp; up</span> $30')).toEqual([
    '$40 & up',
  ]);
  expect(struckOutIn(table('<td style="text-decoration-line:line-through"><p>40</p><td>30'))).toEqual(['40']);
  const sheet = '<style>/* .now { */ p { margin: 0 } span.was, .old .sum { text-decoration: line-through }</style>';
  expect(
    struckOutIn(
      `${sheet}<span class="a was">1</span><b class=was>2</b><p class=old><i class=sum>3</i></p><i class=sum>4</i>`,
    ),
  ).toEqual(['1', '3']);
});

test('quoted lines of plain text become quotes, one inside another', () => {
  const paragraph = (text: string) => ({ type: 'paragraph', tokens: [{ text }] });
  expect(shownBodyOf(htmlOfText('Yes\n\n> Coming?\n> Say so\n> > At <8>\n>> sharp\nAda, 2 > 1')).blocks).toMatchObject([
    paragraph('Yes'),
    {
      type: 'blockquote',
      tokens: [paragraph('Coming?\nSay so'), { type: 'blockquote', tokens: [paragraph('At <8>\nsharp')] }],
    },
    paragraph('Ada, 2 > 1'),
  ]);
});

test.each([
  ['paragraphs', (lines: string[]) => lines.map((line) => `<p>${line}`).join('')],
  ['one quote', (lines: string[]) => `<blockquote>${lines.join('<br><br>')}`],
  ['one list', (lines: string[]) => `<ul>${lines.map((line) => `<li>${line}`).join('')}`],
  ['one table', (lines: string[]) => table(...lines.map((line) => `<td>${line}<td>x`))],
])('a long mail of %s is drawn piece by piece, and the pieces add up to the whole', (_shape, htmlOf) => {
  const { blocks } = shownBodyOf(htmlOf(Array.from({ length: 3000 }, (_, index) => `Line ${index}`)));
  const first = firstPieces(blocks, 1);
  expect(first.isWhole).toBe(false);
  expect(readShown(first).text.split('\n').length).toBeLessThanOrEqual(PIECE_SIZE);
  expect(readShown({ blocks }).text.startsWith(readShown(first).text)).toBe(true);
  expect(firstPieces(blocks, 100)).toEqual({ blocks, isWhole: true });
});
