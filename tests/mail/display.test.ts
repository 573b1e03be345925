import { shownBodyOf } from '@eme/client/features/mail/html/tools';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readShown } from '../support/shown-mail';

const shown = (html: string) => readShown(shownBodyOf(html));

test('no script, form, style or unsafe address survives', () => {
  const { text, links, pictures } = shown(`
    <title>title</title><style>p { background: url(http://x.example/css) }</style><script>alert(1)</script>
    <form action="http://x.example"><input value="typed"><select><option>option</select></form>
    <iframe src="http://x.example">frame</iframe><svg><a href="http://x.example">svg</a></svg>
    <div style="color: red; display: none">hidden</div><!-- comment -->
    <p onclick="alert(1)"><a href="javascript:alert(1)">a</a> <a href=" jAva&#9;script:alert(1)">b</a>
    <a href="data:text/html,x">c</a> <a href="/auth/signout">d</a> <a href="https://bank.example@x.example">e</a>
    <a href="HTTPS://ok.example/a_(b)?c=1&amp;d=2">f</a></p>
    <img src="file:///etc/passwd"><img src="data:image/svg+xml;base64,AAAA"><img src="http://x.example/t" width="1">
    <p>&lt;img src=x&gt; ![g](h) [i](javascript:j)</p>`);
  expect(text).toBe('a b c d e f\n<img src=x> ![g](h) [i](javascript:j)');
  expect({ links, pictures }).toEqual({ links: ['https://ok.example/a_(b)?c=1&d=2'], pictures: [] });
});

test('layout tables read in order, and pictures keep their links', () => {
  const body = shownBodyOf(`<table background="http://x.example/b"><tr>
    <td><a href="https://shop.example"><b><img src="https://x.example/logo" alt="Shop" width="120"> Home</b></a></td>
    <td><table><tr><td>Coffee</td><td>&nbsp;</td><td><s>4</s> 3</td></tr><tr><th>Total</th><th>3</th></tr></table></td>
    </tr><tr><td><p>Thanks</p></td><td><p>See www.example.org/a_b_c</p></td></tr></table>`);
  expect(body.hasRemotePictures).toBe(true);
  expect(readShown(body)).toMatchObject({
    text: 'Home\nCoffee |  | 4 3\nTotal | 3 | \nThanks | See www.example.org/a_b_c',
    links: ['https://shop.example', 'https://www.example.org/a_b_c'],
    pictures: [{ href: 'https://x.example/logo', title: '120 https://shop.example' }],
  });
  expect(shown(`${'<div>'.repeat(5000)}deep<script>alert(1)</script>`).text).toBe('deep');
});

test('plain text keeps its lines and indents, and its addresses become links', () => {
  expect(
    shown(
      '<div style="white-space:pre-wrap">Hi,<br>  two  spaces<br><br>https://x.example/?a=1&amp;b=2 notes.md</div>',
    ),
  ).toMatchObject({
    text: 'Hi,\n\u00a0\u00a0two\u00a0\u00a0spaces\nhttps://x.example/?a=1&b=2 notes.md',
    links: ['https://x.example/?a=1&b=2'],
  });
});

test('whatever the text, it reads as written and never becomes markup', () => {
  const piece = fc.constantFrom(
    ...'a 1 . * ** _ ~ ~~ ` # - + > < & [ ] ( ) ! | \\ = : ; å &amp; &#x41;'.split(' '),
    ' ',
  );
  const words = fc.array(piece, { minLength: 1, maxLength: 6 }).map((pieces) => pieces.join(''));
  const escaped = (text: string) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
  const squeezed = (text: string) => text.replace(/\s+/g, '');
  const property = fc.property(
    words,
    words,
    words,
    fc.constantFrom('b', 'i', 's', 'h2', 'li', 'blockquote'),
    (a, b, c, tag) => {
      const read = shown(`${escaped(a)}<${tag}>${escaped(b)}</${tag}>${escaped(c)}<br>${escaped(a)}`);
      expect({ ...read, text: squeezed(read.text) }).toEqual({
        text: squeezed(a + b + c + a),
        links: [],
        pictures: [],
      });
    },
  );
  fc.assert(property, { seed: 7, numRuns: 200 });
});
